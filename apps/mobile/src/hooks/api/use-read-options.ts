import type { Query } from "@tanstack/react-query";
import { can, type Me, type Route } from "@waytally/shared";
import { inputOf } from "@/services/cache";
import { useSession } from "@/store/session-store";
import { useIsShown } from "../use-is-shown";

export type ReadOptions = {
  enabled?: boolean;
  /** Whether the last result stays on screen while that of a changed filter loads. It does unless this is false. */
  keepPrevious?: boolean;
  /** Stored ahead of everything else, for what must work without a network. */
  essential?: boolean;
};

type CommonOptions = {
  enabled: boolean;
  subscribed: boolean;
  meta: { essential: boolean };
  placeholderData: <Data>(previous: Data | undefined, query: Pick<Query, "queryKey"> | undefined) => Data | undefined;
};

function mayCall(me: Me | null, { access }: Route): boolean {
  if (access === "public") return true;
  if (access === "user") return me !== null;
  return me?.member ? can(me.member.role, access) : false;
}

export function useReadOptions(route: Route, input: object | null, options: ReadOptions = {}): CommonOptions {
  const { enabled = true, keepPrevious = true, essential = false } = options;
  const me = useSession((state) => state.me);
  const wanted = enabled && input !== null && mayCall(me, route);
  const id = input && "id" in input ? input.id : undefined;
  return {
    enabled: wanted,
    // A covered screen fetches nothing, and catches up when it is shown again.
    subscribed: useIsShown(),
    meta: { essential },
    // One record never stands in for another.
    placeholderData: (previous, query) =>
      wanted && keepPrevious && query && inputOf(query).id === id ? previous : undefined,
  };
}
