import type { Day, DayRange } from "@waytally/shared";
import { useCalendars } from "expo-localization";
import { useState, type ReactNode } from "react";
import { Calendar, en, es, registerTranslation, TimePicker, zh } from "react-native-paper-dates";
import { useLanguage, useTranslation } from "@/i18n";
import { Button } from "./button";
import { Stack } from "./stack";

for (const [language, words] of Object.entries({ en, es, zh })) registerTranslation(language, words);

// The calendar speaks in Dates of the device's zone. They go no further than this file.
const twoDigits = (value: number): string => String(value).padStart(2, "0");
const toDay = (date: Date): Day =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
const toDate = (day: Day | null | undefined): Date | undefined => (day ? new Date(`${day}T00:00:00`) : undefined);

const SUNDAY = 1;

function useCalendarSettings() {
  const [{ firstWeekday }] = useCalendars();
  return { locale: useLanguage(), startWeekOnMonday: firstWeekday !== SUNDAY, startYear: 1970, endYear: 2099 };
}

export function DayCalendar({ value, onPick }: { value: Day | null; onPick: (day: Day) => void }): ReactNode {
  return (
    <Calendar
      {...useCalendarSettings()}
      mode="single"
      date={toDate(value)}
      onChange={({ date }) => date && onPick(toDay(date))}
    />
  );
}

type RangeProps = { value: Partial<DayRange>; onChange: (range: Partial<DayRange>) => void };

export function RangeCalendar({ value, onChange }: RangeProps): ReactNode {
  return (
    <Calendar
      {...useCalendarSettings()}
      mode="range"
      startDate={toDate(value.from)}
      endDate={toDate(value.to)}
      onChange={({ startDate, endDate }) =>
        onChange({ from: startDate && toDay(startDate), to: endDate && toDay(endDate) })
      }
    />
  );
}

export function Clock({ value, onPick }: { value: string; onPick: (time: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState({ hours: Number(value.slice(0, 2)), minutes: Number(value.slice(3)) });
  const [hand, setHand] = useState<"hours" | "minutes">("hours");
  return (
    <>
      <Stack align="center">
        <TimePicker
          {...time}
          use24HourClock
          inputType="picker"
          locale={useLanguage()}
          focused={hand}
          onFocusInput={setHand}
          onChange={({ hours, minutes, focused = hand }) => {
            setTime({ hours, minutes });
            setHand(focused);
          }}
        />
      </Stack>
      <Button
        label={t("common.done")}
        onPress={() => onPick(`${twoDigits(time.hours % 24)}:${twoDigits(time.minutes)}`)}
      />
    </>
  );
}
