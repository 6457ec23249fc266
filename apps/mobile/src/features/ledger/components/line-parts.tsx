import type { LedgerLine } from "@waytally/shared";
import type { ReactNode } from "react";
import { Amount, Badge, Stack, Text } from "@/components/ui";
import { UnsentBadge, type ShownLine } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { shareOf, shownCents, type Viewpoint } from "../line-amount";

export type FigureProps = Viewpoint & {
  /** On an account's statement: what the line did to the account, and the balance after it. */
  changeCents?: number;
  balanceCents?: number;
};

export function LineFigure({
  line,
  orderId,
  accountId,
  changeCents,
  balanceCents,
}: FigureProps & { line: LedgerLine }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const unsigned = line.type === "transfer" && !accountId && changeCents === undefined;
  const whole = shareOf(line, orderId) !== undefined && t("ledger.shareOf", { whole: format.amount(line.amountCents) });
  const under = balanceCents === undefined ? whole : format.amount(balanceCents);
  return (
    <Stack gap="none" align="flex-end">
      <Amount
        cents={changeCents ?? shownCents(line, { orderId, accountId })}
        kind={unsigned ? "plain" : "flow"}
        color={unsigned ? "muted" : undefined}
      />
      {under ? (
        <Text tabular variant="caption" color="muted">
          {under}
        </Text>
      ) : null}
    </Stack>
  );
}

export function LineMarks({ line }: { line: ShownLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {line.type !== "transfer" && line.refund && <Badge tone="info" label={t("common.refund")} />}
      <UnsentBadge state={line.unsent} />
    </>
  );
}
