import type { DayRange } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { DateTimeField, FormScreen } from "@/components/form";
import { Columns, QueryState, RangePicker, Text } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { outcomeOf, type SettlementValues } from "../draft";
import { useSettlementForm, type SettlementStart } from "../hooks/use-settlement-form";
import { useStanding } from "../hooks/use-standing";
import { CashCard } from "./cash-card";
import { HandoverFields } from "./handover-fields";
import { PayFields } from "./pay-fields";
import { TripsField } from "./trips-field";

type Props = SettlementStart & { onPeriod: (period: DayRange) => void };

export function SettlementForm({ onPeriod, ...start }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { memberById } = useLookups();
  const { driverMemberId, period, lastTerms } = start;
  const query = useStanding(driverMemberId, period);
  const form = useSettlementForm(start, query.data);
  const values = useWatch({ control: form.control, compute: (all: SettlementValues) => all });
  const outcome = query.data && outcomeOf(values, query.data);

  const summary = outcome && (
    <Text tabular variant="label" align="center" aria-live="polite">
      {dotted(
        t("settlements.paySum", { amount: format.amount(outcome.payCents) }),
        outcome.returnCents !== 0 &&
          t(outcome.returnCents > 0 ? "settlements.back.sum" : "settlements.out.sum", {
            amount: format.amount(Math.abs(outcome.returnCents)),
          }),
      )}
    </Text>
  );
  return (
    <FormScreen
      form={form}
      width="page"
      title={t("settlements.new")}
      subtitle={memberById.get(driverMemberId)?.displayName}
      actions={<RangePicker value={period} onChange={onPeriod} />}
      footer={summary}
      saveLabel={t("settlements.book")}
    >
      <QueryState query={query}>
        {(standing) =>
          outcome && (
            <Columns>
              <>
                {standing.accountIds.length > 0 && (
                  <CashCard driverMemberId={driverMemberId} period={period} cash={standing.cash} />
                )}
                <TripsField form={form} standing={standing} ticked={outcome.trips} />
              </>
              <>
                <PayFields {...{ form, values, outcome, lastTerms }} />
                <HandoverFields {...{ form, values, standing, outcome }} />
                <DateTimeField form={form} name="occurredAt" label={t("settlements.bookedOn")} />
              </>
            </Columns>
          )
        }
      </QueryState>
    </FormScreen>
  );
}
