import type { ImportRow } from "@waytally/shared";
import type { ReactNode } from "react";
import { PickerSheet } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { decisionKey } from "../decisions";
import { useDecisions } from "../hooks/use-decisions";
import { useNameChoices } from "../hooks/use-name-choices";
import type { Preview } from "../hooks/use-preview";

/** A line of the file, with its row if it could be read. */
export type ChosenLine = { line: number; row?: ImportRow; forcible?: boolean };

type Props = ChosenLine & { preview: Preview; visible: boolean; onClose: () => void };

export function RowDecisionSheet({
  preview: { kind, options, change },
  line,
  row,
  forcible,
  ...sheet
}: Props): ReactNode {
  const { t } = useTranslation();
  const { account } = useNameChoices(kind);
  const decided = options.lines ?? [];
  const current = decided.find((each) => each.line === line);
  const offered = useDecisions(kind)(row, forcible || current?.decision.as === "read");

  const decide = (key: string | null) => {
    const decision = offered.find(({ value }) => value === key)?.decision;
    change({ lines: [...decided.filter((each) => each !== current), ...(decision ? [{ line, decision }] : [])] });
  };

  return (
    <PickerSheet
      {...sheet}
      title={t("files.line", { line })}
      options={offered}
      noneLabel={t("files.decide.asRead")}
      add={kind === "entries" ? account.add : undefined}
      value={current && decisionKey(current.decision)}
      onPick={decide}
    />
  );
}
