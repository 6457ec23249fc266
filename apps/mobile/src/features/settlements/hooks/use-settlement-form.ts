import { field, routes, type DayRange, type PayTerms } from "@waytally/shared";
import { useState } from "react";
import { SaveDeclined, useApiForm, type ApiForm } from "@/components/form";
import { driverAccount, payingAccount, tillAccount } from "@/features/accounts";
import { useAccounts, useApiMutation, useNewId } from "@/hooks/api";
import { useLanguage } from "@/i18n";
import { useNavigation } from "@/navigation";
import { outcomeOf, type SettlementValues, type Standing } from "../draft";

export type SettlementStart = { driverMemberId: string; period: DayRange; lastTerms?: PayTerms };

const check = routes.settlements.create.input.safeExtend({ partCents: field.amountCents.optional() });

export function useSettlementForm(
  { driverMemberId, period, lastTerms }: SettlementStart,
  standing: Standing | undefined,
): ApiForm<SettlementValues> {
  const navigation = useNavigation();
  const language = useLanguage();
  const accounts = useAccounts();
  const id = useNewId();
  const create = useApiMutation(routes.settlements.create);
  const [defaultValues] = useState<SettlementValues>(() => ({
    ticks: {},
    payBasis: lastTerms?.payBasis ?? "percent",
    payRate: lastTerms?.payRate ?? null,
    payAccountId: payingAccount(accounts)?.id ?? null,
    vehicleId: null,
    truckPicked: false,
    handover: "all",
    partCents: null,
    driverAccountId: driverAccount(driverMemberId, accounts)?.id ?? null,
    returnAccountId: tillAccount(accounts)?.id ?? null,
    occurredAt: new Date().toISOString(),
  }));

  return useApiForm({
    check,
    defaultValues,
    prepare(values) {
      const { trips = [], dueCents = 0, returnCents = 0 } = standing ? outcomeOf(values, standing) : {};
      return {
        ...values,
        ...period,
        driverMemberId,
        returnCents,
        orderIds: trips.map((trip) => trip.id),
        // Trips are never marked as paid for nothing just because the rate was overlooked.
        payRate: values.payRate ?? (trips.length > 0 ? null : 0),
        partCents: values.handover === "part" && dueCents !== 0 ? (values.partCents ?? 0) : undefined,
      };
    },
    submit({ partCents: _, ...input }) {
      if (!standing) throw new SaveDeclined();
      return create.mutateAsync({ ...input, id, language });
    },
    onSaved: () => navigation.replace("SettlementDetail", { id }),
  });
}
