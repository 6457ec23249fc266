import { plateKey } from "@waytally/shared";
import type { FleetRepos } from "../../repositories/store";

/** The vehicles whose plate contains the text, whatever its case, spaces and hyphens. */
export async function vehiclesMatching({ vehicles }: FleetRepos, text: string): Promise<string[]> {
  const key = plateKey(text);
  return key ? vehicles.ids({ plateKey: { contains: key } }) : [];
}
