import type { Day, DayRange } from "@waytally/shared";
import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { Calendar, en, es, registerTranslation, TimePickerModal, zh } from "react-native-paper-dates";
import { useLanguage, useTranslation } from "@/i18n";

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

type ClockProps = { value: string; onPick: (time: string) => void; onClose: () => void };

export function ClockDialog({ value, onPick, onClose }: ClockProps): ReactNode {
  const { t } = useTranslation();
  const [hours, minutes] = value.split(":").map(Number);
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={useLanguage()}
      hours={hours}
      minutes={minutes}
      label={t("common.dates.chooseTime")}
      cancelLabel={t("common.cancel")}
      confirmLabel={t("common.done")}
      onDismiss={onClose}
      onConfirm={(time) => onPick(`${twoDigits(time.hours % 24)}:${twoDigits(time.minutes)}`)}
    />
  );
}
