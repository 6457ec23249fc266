import { routes, type Member, type Order, type Transfer } from "@waytally/shared";
import { useState } from "react";
import { useApiForm, type ApiForm } from "@/components/form";
import { toast } from "@/components/ui";
import { useAccounts, useSaveRecord } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import { driverAccount, payingAccount } from "../usual-accounts";

type Values = Pick<Transfer, "occurredAt" | "orderId" | "orderNo"> & {
  version?: number;
  amountCents: number | null;
  fromAccountId: string | null;
  toAccountId: string | null;
  note: string;
};

/** The transfer to edit, or what a new one starts from. With a driver it is an advance. */
export type TransferStart = { transfer?: Transfer; order?: Order; driver?: Member; fromAccountId?: string };

export function useTransferForm({ transfer, order, driver, fromAccountId }: TransferStart): ApiForm<Values> {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const accounts = useAccounts();
  const save = useSaveRecord(routes.transfers, transfer);
  const [fresh] = useState<Values>(() => ({
    amountCents: null,
    fromAccountId: fromAccountId ?? payingAccount(accounts)?.id ?? null,
    toAccountId: (driver && driverAccount(driver.id, accounts))?.id ?? null,
    occurredAt: new Date().toISOString(),
    orderId: order?.id ?? null,
    orderNo: order?.orderNo ?? null,
    note: "",
  }));
  const defaultValues: Values = transfer ? { ...transfer, note: transfer.note ?? "" } : fresh;

  return useApiForm({
    check: routes.transfers.create,
    defaultValues,
    submit: save,
    onSaved() {
      toast.success(t(driver ? "accounts.advance.saved" : "accounts.transfer.saved"));
      goBack();
    },
  });
}
