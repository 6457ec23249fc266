import type { DayRange } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDisclosure, useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { presetNames, rangePresets } from "@/lib/range-presets";
import { space } from "@/theme";
import { Button, PillButton } from "./button";
import { CalendarFrame, RangeCalendar } from "./calendars";
import { ListRow } from "./list-row";
import { Sheet } from "./sheet";
import { Stack } from "./stack";
import { Text } from "./text";
import { RadioRow } from "./toggle-rows";

type Props = {
  value: Partial<DayRange>;
  onChange: (range: DayRange) => void;
  /** Offers "All dates", and is handed the range that has neither end. */
  onClear?: (range: Partial<DayRange>) => void;
};

/** A pill that names a span of days, and opens the common spans and a calendar. */
export function RangePicker({ value: { from, to }, onChange, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const sheet = useDisclosure();
  const [custom, setCustom] = useState<Partial<DayRange> | null>(null);

  const presets = rangePresets(format.today);
  const preset = presetNames.find((name) => presets[name].from === from && presets[name].to === to);
  const drawn = custom?.from ? { from: custom.from, to: custom.to ?? custom.from } : null;

  const words = preset ? t(`common.dates.${preset}`) : format.range({ from, to });
  const open = () => {
    setCustom(null);
    sheet.open();
  };
  const pick = (range: DayRange | null) => {
    if (range) onChange(range);
    else onClear?.({ from: undefined, to: undefined });
    sheet.close();
  };

  return (
    <>
      <PillButton
        icon="calendar-outline"
        label={words}
        aria-label={`${t("common.dates.period")}: ${words}`}
        onPress={open}
      />
      <Sheet flush scroll={!custom} title={t("common.dates.period")} visible={sheet.visible} onClose={sheet.close}>
        {custom ? (
          <>
            <CalendarFrame>
              <RangeCalendar value={custom} onChange={setCustom} />
            </CalendarFrame>
            <Stack gap="sm" style={styles.apply}>
              <Text color="muted" align="center" aria-live="polite">
                {drawn ? format.range(drawn) : t("common.dates.pickEnds")}
              </Text>
              <Button label={t("common.apply")} disabled={!drawn} onPress={() => pick(drawn)} />
            </Stack>
          </>
        ) : (
          <>
            {onClear && <RadioRow label={t("common.dates.all")} value={!from && !to} onSelect={() => pick(null)} />}
            {presetNames.map((name) => (
              <RadioRow
                key={name}
                label={t(`common.dates.${name}`)}
                value={name === preset}
                trailing={
                  <Text variant="caption" color="muted">
                    {format.range(presets[name])}
                  </Text>
                }
                onSelect={() => pick(presets[name])}
              />
            ))}
            <ListRow chevron icon="calendar-outline" title={t("common.dates.custom")} onPress={() => setCustom({})} />
          </>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ apply: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
