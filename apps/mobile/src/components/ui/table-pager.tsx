import type { ReactNode } from "react";
import { useTranslation } from "@/i18n";
import { IconButton } from "./button";
import { Row } from "./stack";
import { Text } from "./text";

/** A table draws every row of its page, so a page is kept short. */
export const PAGE_ROWS = 50;

type Props = { start: number; count: number; onTurn: (start: number) => void };

export function TablePager({ start, count, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const end = Math.min(start + PAGE_ROWS, count);
  if (count <= PAGE_ROWS) return null;
  return (
    <Row justify="center">
      <IconButton
        icon="chevron-back"
        size={18}
        label={t("common.pager.previous")}
        disabled={start === 0}
        onPress={() => onTurn(start - PAGE_ROWS)}
      />
      <Text tabular variant="label" color="muted" aria-live="polite">
        {t("common.pager.rows", { first: start + 1, last: end, all: count })}
      </Text>
      <IconButton
        icon="chevron-forward"
        size={18}
        label={t("common.pager.next")}
        disabled={end === count}
        onPress={() => onTurn(end)}
      />
    </Row>
  );
}
