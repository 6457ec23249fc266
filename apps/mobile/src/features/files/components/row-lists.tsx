import { PREVIEW_ROWS, type ImportResult } from "@waytally/shared";
import { useEffect, useState, type ReactNode } from "react";
import { Card, ChoiceChips, ListRow, PAGE_ROWS, Row, Stack, TablePager, Text } from "@/components/ui";
import { useDisclosure, useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { isForcible } from "../decisions";
import type { Preview } from "../hooks/use-preview";
import { ReadRows } from "./read-rows";
import { RowDecisionSheet, type ChosenLine } from "./row-decision-sheet";
import { AddRuleButton } from "./value-rules";

const lists = ["problems", "rows", "lookAlikeRows", "duplicateRows", "leftOutRows"] as const;
type List = (typeof lists)[number];

const lengthsOf = (result: ImportResult): Record<List, number> => ({
  problems: result.problemCount,
  rows: result.totals.count + result.duplicates,
  lookAlikeRows: result.lookAlikes,
  duplicateRows: result.duplicates,
  leftOutRows: result.leftOut,
});

type Props = { preview: Preview };

/** Every row of the file, under what becomes of it. */
export function RowLists({ preview }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useDisclosure();
  const [chosen, setChosen] = useState<ChosenLine>({ line: 1 });
  const [wanted, setWanted] = useState<{ list?: List; start: number }>({ start: 0 });
  const { kind, result, shownOffset, turnTo } = preview;

  const lengths = lengthsOf(result);
  const filled = lists.filter((each) => lengths[each] > 0);
  const list = filled.find((each) => each === wanted.list) ?? filled[0];
  // A decision can shorten the list, or empty it, under the page that is shown.
  const start = list && list === wanted.list && wanted.start < lengths[list] ? wanted.start : 0;
  const offset = start - (start % PREVIEW_ROWS);
  useEffect(() => turnTo(offset), [turnTo, offset]);
  if (!list) return <Text color="muted">{t("files.review.noRows")}</Text>;

  const page = <Item,>(items: Item[]) =>
    offset === shownOffset ? items.slice(start - offset, start - offset + PAGE_ROWS) : [];
  const open = (line: ChosenLine) => {
    setChosen(line);
    sheet.open();
  };

  return (
    <>
      {filled.some((each) => each !== "rows") && (
        <ChoiceChips
          label={t("files.review.lists")}
          options={filled.map((value) => ({
            value,
            label: `${t(`files.review.${value}`)} ${format.number(lengths[value])}`,
          }))}
          value={list}
          onChange={(value) => setWanted({ list: value, start: 0 })}
        />
      )}
      <Row>
        <Stack grow>
          <Text variant="caption" color="muted">
            {t("files.review.hint")}
          </Text>
        </Stack>
        <AddRuleButton preview={preview} />
      </Row>
      {list === "problems" ? (
        <Card flush>
          {page(result.problems).map(({ line, code, field, value }) => (
            <ListRow
              key={line}
              icon="alert-circle-outline"
              tone="negative"
              title={t(`files.problem.${code}`)}
              subtitle={dotted(t("files.line", { line }), field && t(`files.field.${field}`), value)}
              onPress={() => open({ line, forcible: code === "extra_cells" })}
            />
          ))}
        </Card>
      ) : list === "leftOutRows" ? (
        <Card flush>
          {page(result.leftOutRows).map(({ line, reason, text }) => (
            <ListRow
              key={line}
              title={t(`files.reason.${reason}`)}
              subtitle={dotted(t("files.line", { line }), text)}
              onPress={() => open({ line, forcible: reason !== "neither" && reason !== "problem" })}
            />
          ))}
        </Card>
      ) : (
        <ReadRows
          kind={kind}
          rows={page(result[list])}
          onPress={(row) => open({ line: row.line, row, forcible: isForcible(row) })}
        />
      )}
      <TablePager start={start} count={lengths[list]} onTurn={(next) => setWanted({ list, start: next })} />
      <RowDecisionSheet {...chosen} preview={preview} visible={sheet.visible} onClose={sheet.close} />
    </>
  );
}
