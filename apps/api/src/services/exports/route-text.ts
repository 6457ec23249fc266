// An order's stops in one cell. It loads at its first place and unloads at the others, unless a place says "(load)" or "(unload)".
import { nameKey, stopKinds, type Language, type Stop } from "@waytally/shared";
import { spellingsOf, wordIn } from "./words";

export type PlainStop = Pick<Stop, "place" | "kind">;

const usualKind = (at: number): Stop["kind"] => (at === 0 ? "load" : "unload");

export function readStop(text: string, at: number): PlainStop {
  const [, place = "", mark = ""] = /^(.*\S) ?[(（]([^(（]+)[)）]$/.exec(text) ?? [];
  const kind = stopKinds.find((each) => spellingsOf(each).includes(nameKey(mark)));
  return kind ? { place, kind } : { place: text, kind: usualKind(at) };
}

export function routeText(stops: readonly PlainStop[], language: Language): string {
  const written = stops.map(({ place, kind }, at) => {
    const unmarked = readStop(place, at);
    return unmarked.place === place && unmarked.kind === kind ? place : `${place} (${wordIn(language, kind)})`;
  });
  return written.join(" → ");
}
