import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { Button, Card } from "@/components/ui";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { ChangeRow } from "./change-row";

const LATEST = 4;

type Props = { recordId: string };

/** A record's latest changes. It is an aside, so it shows nothing to a driver or while they cannot be had. */
export function RecordHistory({ recordId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useApiQuery(routes.history.list, { recordId, limit: LATEST }, { keepPrevious: false });
  if (!data?.items.length) return null;
  return (
    <Card flush title={t("history.title")}>
      {data.items.map((change) => (
        <ChangeRow key={change.id} change={change} brief />
      ))}
      {data.nextCursor !== null && (
        <Button variant="text" label={t("history.seeAll")} onPress={() => navigation.push("History", { recordId })} />
      )}
    </Card>
  );
}
