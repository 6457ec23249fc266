import type { Permission } from "@waytally/shared";
import type { ComponentType } from "react";
import type * as z from "zod";

export const tabNames = ["Orders", "Ledger", "Overview", "Vehicles", "More"] as const;
export type TabName = (typeof tabNames)[number];

export type ParamRules = Record<string, z.ZodType>;

export type ScreenDefinition<Rules extends ParamRules = ParamRules> = {
  path: string;
  /** Anyone can edit a URL, so each param is checked. One that fails is dropped. */
  params: Rules;
  /** Someone signed out, someone with no fleet yet, or a member whose role has the permission. */
  access: "signedOut" | "noFleet" | Permission;
  /** The tab that the side rail marks, and that Back leads to after a link. Without it, the tab it was opened from. */
  tab?: TabName;
  load: () => Promise<ComponentType>;
  /** A browser fetches its code at sign-in, so that it opens with no signal. */
  preload?: boolean;
  /** For a tab: a hook that counts what needs attention there. */
  badge?: () => Promise<() => number>;
  /** A component with no looks, mounted for as long as the user may open this screen. */
  companion?: () => Promise<ComponentType>;
};

export function defineScreen<Rules extends ParamRules = Record<never, never>>(
  screen: Omit<ScreenDefinition, "params"> & { params?: Rules },
): ScreenDefinition<Rules> {
  return { params: {} as Rules, ...screen };
}
