import type { ImportResult } from "@waytally/shared";
import type { ReactNode } from "react";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation, useOpenTab } from "@/navigation";
import { useCounted } from "../hooks/use-counted";
import type { Source } from "../hooks/use-preview";
import { TotalsCard } from "./totals-card";

const tabs = { entries: "Ledger", orders: "Orders", vehicles: "Vehicles" } as const;

type Props = { source: Source; result: ImportResult; onSource: (source: Source | null) => void };

export function ImportDone({ source, result: { totals, sheets, options }, onSource }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = useCounted();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { kind, file } = source;
  const sheet = sheets[sheets.indexOf(options.sheet ?? "") + 1];
  return (
    <Screen title={t("files.title")} width="form">
      <EmptyState
        icon="checkmark"
        tone="positive"
        title={t("files.done.title", { what: counted(totals.count, kind) })}
        message={t("files.done.message")}
      />
      <TotalsCard label={dotted(file.name, sheets.length > 1 && options.sheet)} kind={kind} totals={totals} />
      <Button label={t(`files.done.${kind}`)} onPress={() => openTab(tabs[kind])} />
      {sheet !== undefined && (
        <Button
          variant="secondary"
          label={t("files.done.nextSheet", { name: sheet })}
          onPress={() => onSource({ ...source, sheet })}
        />
      )}
      <Button variant="neutral" label={t("files.done.another")} onPress={() => onSource(null)} />
      <Button variant="text" label={t("files.history.title")} onPress={() => navigation.navigate("ImportHistory")} />
    </Screen>
  );
}
