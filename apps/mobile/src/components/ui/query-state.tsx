import type { ReactNode } from "react";
import { errorCode, useErrorText } from "@/hooks";
import { useTranslation } from "@/i18n";
import { EmptyState } from "./empty-state";
import { Skeleton } from "./loading";

/** The part of a TanStack query that tells its state. */
export type QueryLike<Data> = {
  data: Data | undefined;
  error: unknown;
  fetchStatus: "fetching" | "paused" | "idle";
  refetch: () => Promise<unknown>;
};

type Props<Data> = { query: QueryLike<Data>; skeleton?: ReactNode; children: (data: Data) => ReactNode };

/** Shows a query's data, cached or fresh, and otherwise why there is none. */
export function QueryState<Data>({ query, skeleton = <Skeleton />, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, fetchStatus } = query;
  const retry = { label: t("common.retry"), onPress: () => void query.refetch() };

  // A record that someone else has deleted is still in the cache.
  if (errorCode(error) === "not_found")
    return <EmptyState icon="search-outline" title={t("common.gone")} message={errorText(error)} />;
  if (data !== undefined) return children(data);
  if (fetchStatus === "paused" || errorCode(error) === "offline") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t("common.offline.title")}
        message={t("common.offline.message")}
        action={retry}
      />
    );
  }
  if (error)
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t("common.loadFailed")}
        message={errorText(error)}
        action={retry}
      />
    );
  return skeleton;
}
