import type { ReactNode } from "react";
import { QueryScreen } from "@/components/ui";
import { useLookupsQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { useOutbox } from "@/store/outbox-store";
import { ExistingEntry } from "../components/existing-entry";
import { NewEntry } from "../components/new-entry";

export function EntryEditScreen(): ReactNode {
  const { t } = useTranslation();
  const [params] = useParams("EntryEdit");
  const lookups = useLookupsQuery();
  const outboxLoaded = useOutbox((state) => state.loaded);
  const query = { ...lookups, data: outboxLoaded ? lookups.data : undefined };
  return (
    <QueryScreen leading="close" title={t("common.quickEntry")} query={query}>
      {() => (params.id ? <ExistingEntry key={params.id} id={params.id} /> : <NewEntry params={params} />)}
    </QueryScreen>
  );
}
