import { routes } from "@waytally/shared";
import { useEffect, type ReactNode } from "react";
import { LookupsScreen, QueryScreen } from "@/components/ui";
import { useToday } from "@/hooks";
import { useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { DriverStep } from "../components/driver-step";
import { SettlementForm } from "../components/settlement-form";
import { usualPeriod } from "../draft";

/** A settlement of cash alone has no terms, so they are looked for a few settlements back. */
const LATEST = 5;

export function SettlementEditScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [{ driverMemberId, from, to }, setParams] = useParams("SettlementEdit");
  const input = driverMemberId ? { driverMemberId, limit: LATEST } : null;
  const { data, error, fetchStatus, refetch } = useApiQuery(routes.settlements.list, input, { keepPrevious: false });
  const period = from && to ? { from, to } : undefined;

  // The period is fixed once, from a list that is up to date, so that it cannot shift under a half-filled form.
  const toFix = !period && fetchStatus === "idle" ? data : undefined;
  useEffect(() => {
    if (toFix) setParams(usualPeriod(toFix.items[0]?.to, today));
  }, [toFix, today, setParams]);

  if (!driverMemberId) return <DriverStep onPick={(picked) => setParams({ driverMemberId: picked })} />;
  const frame = { title: t("settlements.new"), leading: "close" } as const;
  const start = data && period && { period, lastTerms: data.items.find(({ payRate }) => payRate > 0) };
  return (
    <QueryScreen {...frame} query={{ data: start, error, fetchStatus, refetch }}>
      {(ready) => (
        <LookupsScreen {...frame}>
          {() => (
            <SettlementForm key={driverMemberId} driverMemberId={driverMemberId} {...ready} onPeriod={setParams} />
          )}
        </LookupsScreen>
      )}
    </QueryScreen>
  );
}
