import { useState, type ReactNode } from "react";
import { errorCode } from "@/hooks";
import { useLookupsQuery } from "@/hooks/api";
import { QueryState, type QueryLike } from "./query-state";
import { Screen, type ScreenProps } from "./screen";
import { TypedInContext, useReportTypedIn } from "./screen-context";

type Props<Data> = Pick<ScreenProps, "title" | "leading" | "width"> & {
  query: QueryLike<Data>;
  children: (data: Data, typedIn?: boolean) => ReactNode;
};

/** For a screen that needs its record even for its header. Until then, it shows the query's state under `title`. */
export function QueryScreen<Data>({ query, children, ...screen }: Props<Data>): ReactNode {
  const [typedIn, setTypedIn] = useState(false);
  useReportTypedIn(typedIn);
  // A form keeps what was typed when someone else deletes its record.
  if (query.data !== undefined && (typedIn || errorCode(query.error) !== "not_found"))
    return <TypedInContext value={setTypedIn}>{children(query.data, typedIn)}</TypedInContext>;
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
