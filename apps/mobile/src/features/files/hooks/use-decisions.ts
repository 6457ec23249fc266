import type { ImportKind, ImportRow, RowDecision } from "@waytally/shared";
import type { IconName, Option } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { decisionKey } from "../decisions";
import { useNameChoices } from "./use-name-choices";

type DecisionOption = Option & { decision: RowDecision };

/** The ways in which rows can be booked. For a row that was read, only those that move its money the same way. */
export function useDecisions(kind: ImportKind): (row?: ImportRow, forcible?: boolean) => DecisionOption[] {
  const { t } = useTranslation();
  const { account, expenseCategory, incomeCategory } = useNameChoices(kind);

  const option = (decision: RowDecision, icon: IconName | undefined, name = ""): DecisionOption => ({
    ...{ decision, icon, value: decisionKey(decision) },
    label: t(`files.decide.${decision.as}`, { name }),
  });

  function moving(incoming: boolean, ownAccount?: string | null): DecisionOption[] {
    const [plain, refunded] = incoming ? [incomeCategory, expenseCategory] : [expenseCategory, incomeCategory];
    const as = incoming ? "transfer_from" : "transfer_to";
    return [
      ...account.options
        .filter(({ label }) => label !== ownAccount)
        .map(({ value, label }) => option({ as, accountId: value }, "swap-horizontal", label)),
      ...plain.options.map(({ value, label, icon }) => option({ as: "entry", categoryId: value }, icon, label)),
      ...refunded.options.map(({ value, label }) =>
        option({ as: "refund", categoryId: value }, "arrow-undo-outline", label),
      ),
    ];
  }

  return (row, forcible = false) => {
    const general = [option({ as: "left_out" }, "remove-circle-outline")];
    if (forcible) general.push(option({ as: "read" }, "checkmark-circle-outline"));
    if (kind !== "entries") return general;
    if (!row || !("refund" in row) || row.type === "transfer") return [...general, ...moving(false), ...moving(true)];
    return [...general, ...moving((row.type === "income") !== row.refund, row.account)];
  };
}
