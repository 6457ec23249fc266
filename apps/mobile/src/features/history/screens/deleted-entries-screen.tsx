import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { EmptyState, PagedList, Screen, Text } from "@/components/ui";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { DeletedEntryCard } from "../components/deleted-entry-card";

export function DeletedEntriesScreen(): ReactNode {
  const { t } = useTranslation();
  const deleted = useApiPages(routes.entries.listDeleted, {});
  const about = t("history.deleted.about");
  return (
    <Screen title={t("history.deleted.title")} scroll={false}>
      <PagedList
        query={deleted}
        items={deleted.items}
        keyOf={({ id }) => id}
        header={
          deleted.items.length > 0 && (
            <Text variant="small" color="muted">
              {about}
            </Text>
          )
        }
        empty={<EmptyState icon="trash-outline" title={t("history.deleted.empty")} message={about} />}
        renderItem={(entry) => <DeletedEntryCard entry={entry} />}
      />
    </Screen>
  );
}
