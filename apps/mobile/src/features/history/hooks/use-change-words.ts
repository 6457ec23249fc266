import { routes, type CategoryKey, type Change, type HistoryKind } from "@waytally/shared";
import { useCategoryName, useFormat } from "@/hooks";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { fieldChanges, type FieldChange, type FieldName } from "../change-fields";
import { useWriteField } from "./use-write-field";

/** The fields that tell one record from the others of its kind. */
const namedBy: Record<Exclude<HistoryKind, "month" | "import" | "category">, FieldName[]> = {
  entry: ["categoryId", "amountCents", "vehicleId"],
  transfer: ["toAccountId", "amountCents"],
  order: ["orderNo", "customer"],
  adjustment: ["orderNo", "reason", "amountCents"],
  account: ["name"],
  customer: ["name"],
  settlement: ["driverMemberId", "payCents"],
};

type ChangeWords = { headline: string; subject: string; fields: FieldChange[] };

export function useChangeWords(change: Change): ChangeWords {
  const { kind, action, before, after } = change;
  const { t } = useTranslation();
  const format = useFormat();
  const categoryName = useCategoryName();
  const namesCustomer = kind === "entry" && Boolean(before?.customerId ?? after?.customerId);
  const write = useWriteField(useApiList(routes.customers.list, {}, { enabled: namesCustomer }).data);
  const record = after ?? before ?? {};
  const fields = fieldChanges(change, write);

  if (kind === "month" || action === "closed" || action === "reopened") {
    const headline = t(action === "closed" ? "history.did.month.closed" : "history.did.month.reopened");
    return { headline, subject: format.month(change.recordId), fields };
  }
  const subject = () => {
    if (kind === "import") return String(record.fileName);
    if (kind === "category") return categoryName({ key: record.key as CategoryKey | null, name: String(record.name) });
    return dotted(...namedBy[kind].map((field) => write(field, record)));
  };
  const headline = () => {
    if (action === "restored") return t("history.did.entry.restored");
    // A merge is kept as a change from the customer who went to the one who stayed.
    if (kind === "customer" && before && after && before.id !== after.id) return t("history.did.customer.merged");
    if (kind === "import" || kind === "settlement") return t(`history.did.${kind}.${after ? "created" : "deleted"}`);
    return t(`history.did.${kind}.${action}`);
  };
  return { headline: headline(), subject: subject(), fields };
}
