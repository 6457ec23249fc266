import type { ImportOptions, RowDecision } from "@waytally/shared";
import type { ReactNode } from "react";
import { Banner, Card, PickerSheet, PillButton } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { decisionKey } from "../decisions";
import { useCounted } from "../hooks/use-counted";
import { useDecisions } from "../hooks/use-decisions";
import type { Preview } from "../hooks/use-preview";
import { columnName } from "./columns-step";
import { Select } from "./select";

type Props = { preview: Preview };
type Cell = { column: number; value: string };

const isSame = (a: Cell, b: Cell) => a.column === b.column && a.value === b.value;

function withRule({ rules = [] }: ImportOptions, { column, value }: Cell, decision?: RowDecision): ImportOptions {
  const others = rules.filter((rule) => !isSame(rule, { column, value }));
  return { rules: decision ? [...others, { column, value, decision }] : others };
}

/** The values that have no rule yet. A column with few of them, such as a status, comes first. */
function unruledValues({ result, options }: Preview) {
  return result.columns
    .flatMap(({ values }, column) => values.map((each) => ({ ...each, column, among: values.length })))
    .filter((cell) => !options.rules?.some((rule) => isSame(rule, cell)))
    .sort((a, b) => a.among - b.among);
}

export function AddRuleButton({ preview }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = useCounted();
  const sheet = useDisclosure();
  const cells = unruledValues(preview).filter(({ count }) => count < preview.result.rowCount);
  const leaveOut = (at: string | null) => {
    const cell = cells[Number(at)];
    if (cell) preview.change(withRule(preview.options, cell, { as: "left_out" }));
  };
  return (
    <>
      <PillButton icon="funnel-outline" label={t("files.rules.add")} onPress={sheet.open} />
      <PickerSheet
        visible={sheet.visible}
        title={t("files.rules.add")}
        onClose={sheet.close}
        value={null}
        onPick={leaveOut}
        options={cells.map(({ column, value, count }, at) => ({
          value: String(at),
          label: value,
          detail: dotted(columnName(t, preview.result.columns, column), counted(count, "rows")),
        }))}
      />
    </>
  );
}

/** The rules in force, and a warning for each value that looks like a failed payment. */
export function ValueRules({ preview }: Props): ReactNode {
  const { t } = useTranslation();
  const { kind, result, options, change } = preview;
  const offered = useDecisions(kind)();
  const failed = kind === "entries" ? unruledValues(preview).filter((cell) => cell.failed) : [];
  return (
    <>
      {failed.map((cell) => (
        <Banner
          key={`${cell.column} ${cell.value}`}
          text={t("files.review.failedFound", { count: cell.count, value: cell.value })}
          action={{
            label: t("files.decide.left_out"),
            onPress: () => change(withRule(options, cell, { as: "left_out" })),
          }}
        />
      ))}
      {options.rules?.length ? (
        <Card title={t("files.rules.title")}>
          {options.rules.map((rule) => (
            <Select
              key={`${rule.column} ${rule.value}`}
              label={rule.value}
              detail={columnName(t, result.columns, rule.column)}
              options={offered}
              noneLabel={t("files.decide.asRead")}
              value={decisionKey(rule.decision)}
              onPick={(key) => change(withRule(options, rule, offered.find(({ value }) => value === key)?.decision))}
            />
          ))}
        </Card>
      ) : null}
    </>
  );
}
