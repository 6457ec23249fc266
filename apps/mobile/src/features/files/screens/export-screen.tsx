import { routes, type DayRange } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Button, Card, ListRow, Pair, RangePicker, Screen, Text, type IconName } from "@/components/ui";
import { useToday } from "@/hooks";
import { useTranslation } from "@/i18n";
import { rangePresets } from "@/lib/range-presets";
import { useCan } from "@/store/session-store";
import { useWide } from "@/theme";
import { ExportButton, type ExportKind } from "../components/export-button";
import { FleetArchiveButton } from "../components/fleet-archive-button";
import { useFileDownload } from "../hooks/use-file-download";

const ALL_DAYS: DayRange = { from: "1970-01-01", to: "2099-12-31" };

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const can = useCan();
  const today = useToday();
  const [range, setRange] = useState<Partial<DayRange>>(rangePresets(today).thisYear);
  const journal = useFileDownload(routes.exports.journal);

  const row = (kind: ExportKind, icon: IconName, button: ReactNode) => (
    <ListRow
      icon={wide ? icon : undefined}
      title={t(`files.export.${kind}`)}
      subtitle={t(`files.export.${kind}Hint`)}
      action={button}
    />
  );

  return (
    <Screen title={t("common.export")} actions={<RangePicker value={range} onChange={setRange} onClear={setRange} />}>
      <Card flush title={t("files.export.spreadsheets")}>
        {row("ledger", "receipt-outline", <ExportButton kind="ledger" filter={range} />)}
        {row("orders", "document-text-outline", <ExportButton kind="orders" filter={range} />)}
        {row(
          "periods",
          "bar-chart-outline",
          <ExportButton kind="periods" filter={{ by: "month", ...ALL_DAYS, ...range }} />,
        )}
        {row("receivables", "business-outline", <ExportButton kind="receivables" />)}
      </Card>
      <Pair min={280}>
        <Card title={t("files.export.journal")}>
          <Text color="muted">{t("files.export.journalHint")}</Text>
          <Button
            variant="secondary"
            icon="book-outline"
            label={t("files.export.downloadJournal")}
            loading={journal.busy}
            onPress={() => journal.start({}, `books-${today}.journal`)}
          />
        </Card>
        {can("fleet.manage") && (
          <Card title={t("files.export.archive")}>
            <Text color="muted">{t("files.export.archiveHint")}</Text>
            <FleetArchiveButton />
          </Card>
        )}
      </Pair>
    </Screen>
  );
}
