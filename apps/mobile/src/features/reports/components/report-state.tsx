import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { QueryState, Skeleton, Stack, type QueryLike } from "@/components/ui";

type Props<Data> = { query: QueryLike<Data> & { isPlaceholderData: boolean }; children: (data: Data) => ReactNode };

/** While another period loads, the last one's figures fade, so that on a slow link they are not taken for it. */
export function ReportState<Data>({ query, children }: Props<Data>): ReactNode {
  return (
    <QueryState query={query} skeleton={<Skeleton hero />}>
      {(data) => (
        <Stack aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.faded}>
          {children(data)}
        </Stack>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.5 } });
