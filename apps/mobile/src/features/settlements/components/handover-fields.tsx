import { totalBalance, type Account } from "@waytally/shared";
import type { ReactNode } from "react";
import { AmountField, ChipsField, type ApiForm } from "@/components/form";
import { Amount, Banner, Card, Stack, Text } from "@/components/ui";
import { AccountField } from "@/features/accounts";
import { useFormat } from "@/hooks";
import { useAccounts } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { handovers, type Outcome, type SettlementValues, type Standing } from "../draft";

type Props = { form: ApiForm<SettlementValues>; values: SettlementValues; standing: Standing; outcome: Outcome };

/** The cash that the driver returns, or that the fleet makes up to them. */
export function HandoverFields({ form, values, standing, outcome }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useAccounts();
  const { accountIds, cash } = standing;
  const { dueCents, returnCents } = outcome;
  if (dueCents === 0) return null;

  const way = dueCents > 0 ? "back" : "out";
  const isDrivers = ({ id }: Account) => accountIds.includes(id);
  const nowCents = totalBalance(accounts.filter(isDrivers));
  const leftCents = dueCents - returnCents;
  const left = { amount: format.amount(Math.abs(leftCents)) };

  return (
    <Card title={t(`settlements.${way}.title`)} aside={<Amount cents={Math.abs(dueCents)} />}>
      <Stack>
        {nowCents !== cash.heldCents && (
          <Banner text={t("settlements.movedSince", { amount: format.amount(nowCents) })} />
        )}
        <ChipsField
          segmented
          form={form}
          name="handover"
          label={t(`settlements.${way}.now`)}
          options={handovers.map((value) => ({ value, label: t(`settlements.handover.${value}`) }))}
        />
        {values.handover === "part" && <AmountField form={form} name="partCents" label={t("common.amount")} />}
        {values.handover !== "none" && (
          <>
            {(accountIds.length > 1 || !values.driverAccountId) && (
              <AccountField
                form={form}
                name="driverAccountId"
                label={t("settlements.driverAccount")}
                offers={isDrivers}
              />
            )}
            <AccountField
              form={form}
              name="returnAccountId"
              label={t(`settlements.${way}.account`)}
              offers={(account) => !account.hidden && !isDrivers(account)}
            />
          </>
        )}
        {leftCents !== 0 && (
          <Text variant="small" color="muted">
            {t(leftCents > 0 ? "settlements.stillHolds" : "settlements.stillOwed", left)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
