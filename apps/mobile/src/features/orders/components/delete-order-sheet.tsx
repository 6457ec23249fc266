import { routes, type Order, type OutputOf } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import {
  Amount,
  Banner,
  Button,
  Card,
  ListRow,
  QueryState,
  RadioGroup,
  Sheet,
  Spinner,
  Text,
  toast,
} from "@/components/ui";
import { useErrorText, useFormat } from "@/hooks";
import { useAccounts, useApiMutation, useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";

type Props = { order: Order; onClose: () => void; onDeleted: () => void };

export function DeleteOrderSheet({ order: { id, orderNo }, onClose, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const effect = useApiQuery(routes.orders.removalEffect, { id });
  const remove = useApiMutation(routes.orders.remove);
  const [entries, setEntries] = useState<"unlink" | "delete">("unlink");

  const onSuccess = () => {
    toast.success(t("orders.delete.done", { orderNo }));
    onClose();
    onDeleted();
  };
  const footer = effect.data && (
    <>
      {remove.error && <Banner tone="negative" text={errorText(remove.error)} />}
      <Button
        variant="danger"
        label={t("orders.delete.action")}
        loading={remove.isPending}
        // The sheet may be gone with its order before the reply comes, and `mutate` would then call nothing back.
        onPress={() => remove.mutateAsync({ id, entries }).then(onSuccess, () => undefined)}
      />
    </>
  );

  return (
    <Sheet visible title={t("orders.delete.title", { orderNo })} onClose={onClose} footer={footer}>
      <QueryState query={effect} skeleton={<Spinner />}>
        {({ entryCount, accounts, creditCents }) => (
          <>
            <Text color="muted">{t("orders.delete.message")}</Text>
            {entryCount > 0 && (
              <RadioGroup
                bare
                label={t("common.entries")}
                options={(["unlink", "delete"] as const).map((value) => ({
                  value,
                  label: t(`orders.delete.${value}`, { count: entryCount }),
                  detail: t(`orders.delete.${value}Hint`),
                }))}
                value={entries}
                onChange={setEntries}
              />
            )}
            {entries === "delete" && accounts.length > 0 && <BalanceChanges accounts={accounts} />}
            {creditCents > 0 && (
              <Banner tone="info" text={t("orders.delete.credit", { amount: format.amount(creditCents) })} />
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

function BalanceChanges({ accounts }: Pick<OutputOf<typeof routes.orders.removalEffect>, "accounts">): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const held = useAccounts();
  return (
    <Card flush title={t("orders.delete.effect")}>
      {accounts.map(({ accountId, changeCents }) => {
        const account = held.find(({ id }) => id === accountId);
        return (
          <ListRow
            key={accountId}
            title={account?.name ?? t("common.account")}
            subtitle={
              account && `${format.amount(account.balanceCents)} → ${format.amount(account.balanceCents + changeCents)}`
            }
            trailing={<Amount kind="flow" cents={changeCents} />}
          />
        );
      })}
    </Card>
  );
}
