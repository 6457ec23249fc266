import type { ReactNode } from "react";
import { EmptyState, Screen, Skeleton } from "@/components/ui";
import { useAccounts } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation, type ParamsOf } from "@/navigation";
import { useCan } from "@/store/session-store";
import type { EntryValues } from "../entry-values";
import { useNewEntry } from "../hooks/use-new-entry";
import { useStartValues } from "../hooks/use-start-values";
import { BatchCard } from "./batch-card";
import { EntryLayout } from "./entry-layout";

function NewEntryForm({ start }: { start: EntryValues }): ReactNode {
  const { form, saveAndAddAnother, batch } = useNewEntry(start);
  return (
    <EntryLayout form={form} onSaveAndAddAnother={saveAndAddAnother}>
      <BatchCard batch={batch} />
    </EntryLayout>
  );
}

type Props = { params: ParamsOf<"EntryEdit"> };

export function NewEntry({ params }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useCan()("books.write");
  const hasAccount = useAccounts().some((account) => !account.hidden);
  const start = useStartValues(params);
  if (start) return <NewEntryForm start={start} />;
  return (
    <Screen leading="close" title={t("common.quickEntry")}>
      {hasAccount ? (
        <Skeleton hero />
      ) : (
        <EmptyState
          icon="wallet-outline"
          title={t("entries.noAccount.title")}
          message={t(office ? "entries.noAccount.office" : "entries.noAccount.driver")}
          action={office && { label: t("entries.noAccount.open"), onPress: () => navigation.navigate("Accounts") }}
        />
      )}
    </Screen>
  );
}
