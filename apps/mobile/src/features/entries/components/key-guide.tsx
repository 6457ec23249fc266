import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Row, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { makeStyles, radius, space } from "@/theme";
import type { CategoryChoice } from "../hooks/use-category-choice";
import { altKeys, type Part } from "../hooks/use-entry-keys";

type Hint = { keys?: string; label: string } | false;

function Hints({ hints }: { hints: Hint[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.hints}>
      {hints.map(
        (hint) =>
          hint &&
          hint.keys && (
            <Row key={hint.keys} gap="xs">
              <Text variant="tag" style={styles.key}>
                {hint.keys}
              </Text>
              <Text variant="small" color="muted">
                {hint.label}
              </Text>
            </Row>
          ),
      )}
    </View>
  );
}

type Props = { categories: CategoryChoice; parts: readonly Part[]; mayChooseType: boolean; isNew: boolean };

export function KeyGuide({ categories, parts, mayChooseType, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t("entries.keys.title")}>
      <Hints
        hints={[
          { keys: t("entries.keys.enter"), label: t("common.save") },
          isNew && { keys: t("entries.keys.shiftEnter"), label: t("entries.keys.next") },
          mayChooseType && { keys: "−", label: t("common.expense") },
          mayChooseType && { keys: "+", label: t("common.income") },
        ]}
      />
      <Divider />
      <Hints
        hints={[
          { keys: "↑ ↓", label: t("common.category") },
          ...categories.offered.map(({ letter, name }) => ({ keys: letter?.toUpperCase(), label: name })),
        ]}
      />
      <Divider />
      <Hints hints={parts.map((part) => ({ keys: `Alt ${altKeys[part]}`, label: t(`entries.part.${part}`) }))} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hints: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: 6 },
  key: {
    flexShrink: 0,
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 1,
    textAlign: "center",
    borderWidth: 1,
    borderBottomWidth: 2,
    borderRadius: radius.xs,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
