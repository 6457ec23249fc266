import type { ReactNode } from "react";
import { EmptyState, SplitView } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { ChangeFeed } from "../components/change-feed";
import { RecordTrail } from "../components/record-trail";

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ recordId, selected }] = useParams("History");
  if (recordId) return <RecordTrail recordId={recordId} />;
  const detail = selected ? (
    <RecordTrail key={selected} recordId={selected} />
  ) : (
    <EmptyState icon="time-outline" title={t("history.pick.title")} message={t("history.pick.message")} />
  );
  return <SplitView list={<ChangeFeed />} detail={detail} />;
}
