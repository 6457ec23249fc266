import { routes, type Change } from "@waytally/shared";
import type { ReactNode } from "react";
import { CardBand, CardSlice, EmptyState, PagedList, PillButton, Screen } from "@/components/ui";
import { useApiPages } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useChangeWords } from "../hooks/use-change-words";
import { useOpenRecord } from "../hooks/use-open-record";
import { ChangeRow } from "./change-row";

function RecordBand({ latest }: { latest: Change }): ReactNode {
  return <CardBand title={useChangeWords(latest).subject} />;
}

type Props = { recordId: string };

/** Everything that has happened to one record. */
export function RecordTrail({ recordId }: Props): ReactNode {
  const { t } = useTranslation();
  const changes = useApiPages(routes.history.list, { recordId }, { keepPrevious: false });
  const [latest] = changes.items;
  const open = useOpenRecord(latest);
  return (
    <Screen
      title={t("history.ofRecord")}
      scroll={false}
      actions={
        open && (
          <PillButton
            label={t(latest?.after ? "history.open" : "history.deleted.title")}
            trailingIcon="chevron-forward"
            onPress={open}
          />
        )
      }
    >
      <PagedList
        joined
        query={changes}
        items={changes.items}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="time-outline" title={t("history.empty.title")} />}
        renderItem={(change, at) => (
          <CardSlice first={at === 0} last={at === changes.items.length - 1}>
            {at === 0 && <RecordBand latest={change} />}
            <ChangeRow change={change} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
