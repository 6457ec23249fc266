import { monthOf, shiftMonth, type Month } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useDisclosure, useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { layout, makeStyles, radius } from "@/theme";
import { Button, IconButton } from "./button";
import { Sheet } from "./sheet";
import { Row } from "./stack";
import { Tap } from "./tap";
import { Text } from "./text";

type Props = { value: Month; onChange: (month: Month) => void };

function MonthGrid({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
  const unchosen = (month: Month) => (month === monthOf(format.today) ? "secondary" : "neutral");
  return (
    <>
      <Row justify="space-between">
        <IconButton icon="chevron-back" label={t("common.dates.previousYear")} onPress={() => setYear(year - 1)} />
        <Text variant="subheading" aria-live="polite">
          {year}
        </Text>
        <IconButton icon="chevron-forward" label={t("common.dates.nextYear")} onPress={() => setYear(year + 1)} />
      </Row>
      <Row wrap>
        {months.map((month) => (
          <Button
            key={month}
            label={format.shortMonth(month)}
            aria-label={format.month(month)}
            aria-current={month === value}
            variant={month === value ? "primary" : unchosen(month)}
            style={styles.month}
            onPress={() => onChange(month)}
          />
        ))}
      </Row>
    </>
  );
}

export function MonthPicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const grid = useDisclosure();
  const pick = (month: Month) => {
    onChange(month);
    grid.close();
  };
  return (
    <Row gap="none">
      <View style={styles.pill} />
      <IconButton
        icon="chevron-back"
        size={16}
        label={t("common.dates.previousMonth")}
        onPress={() => onChange(shiftMonth(value, -1))}
      />
      <Tap onPress={grid.open} style={styles.name}>
        <Text variant="label" aria-live="polite">
          {format.month(value)}
        </Text>
      </Tap>
      <IconButton
        icon="chevron-forward"
        size={16}
        label={t("common.dates.nextMonth")}
        onPress={() => onChange(shiftMonth(value, 1))}
      />
      <Sheet title={t("common.dates.chooseMonth")} visible={grid.visible} onClose={grid.close}>
        <MonthGrid value={value} onChange={pick} />
      </Sheet>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: "absolute",
    top: 6,
    bottom: 6,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  name: { minHeight: layout.touch, marginHorizontal: -6, justifyContent: "center", borderRadius: radius.sm },
  month: { flexGrow: 1, flexBasis: "30%" },
}));
