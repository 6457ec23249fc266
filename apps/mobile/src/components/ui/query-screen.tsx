import type { ReactNode } from "react";
import { errorCode } from "@/hooks";
import { useLookupsQuery } from "@/hooks/api";
import { QueryState, type QueryLike } from "./query-state";
import { Screen, type ScreenProps } from "./screen";

type Props<Data> = Pick<ScreenProps, "title" | "leading" | "width"> & {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
};

/** For a screen that needs its record even for its header. Until then, it shows the query's state under `title`. */
export function QueryScreen<Data>({ query, children, ...screen }: Props<Data>): ReactNode {
  if (query.data !== undefined && errorCode(query.error) !== "not_found") return children(query.data);
  return (
    <Screen {...screen}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}

/** For a screen that cannot do without the fleet's accounts, vehicles or members. */
export function LookupsScreen(props: Omit<Props<true>, "query">): ReactNode {
  return <QueryScreen {...props} query={useLookupsQuery()} />;
}
