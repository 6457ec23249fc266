import type { InputOf, OutputOf, Route } from "@waytally/shared";
import type { ReactNode } from "react";
import { LookupsScreen, QueryScreen } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";

type Props<R extends Route, Id extends string | undefined> = {
  title: string;
  /** Reads a record by its id. */
  route: R;
  /** Undefined for a new record. */
  id: Id;
  children: (record: OutputOf<R> | Extract<Id, undefined>) => ReactNode;
};

/** Holds a form back until what its first values come from is there: its record, and the fleet's lookups. */
export function FormLoader<R extends Route, Id extends string | undefined>({
  title,
  route,
  id,
  children,
}: Props<R, Id>): ReactNode {
  const query = useApiQuery(route, id ? ({ id } as InputOf<R>) : null);
  const frame = { title, leading: "close", width: "form" } as const;
  return (
    <LookupsScreen key={id} {...frame}>
      {() =>
        id ? (
          <QueryScreen {...frame} query={query}>
            {children}
          </QueryScreen>
        ) : (
          children(undefined as Extract<Id, undefined>)
        )
      }
    </LookupsScreen>
  );
}
