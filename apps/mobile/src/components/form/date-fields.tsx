import { instantAt, wallClock, type Day, type Instant } from "@waytally/shared";
import { useMemo, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import { FieldFrame, IconButton, Input, Row, Sheet, type InputProps } from "@/components/ui";
import { CalendarFrame, Clock, DayCalendar } from "@/components/ui/calendars";
import { useDisclosure, useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { dayOrder, readDay, readTime, writeDay, type Reading } from "@/lib/typed-text";
import { useTextScale } from "@/theme";
import { useTypedField, type FieldProps } from "./use-field";

type Props<Values extends FieldValues> = FieldProps<Values> & { autoFocus?: boolean };

const valueOf = <Value,>(reading: Reading<Value>): Value | null => ("value" in reading ? reading.value : null);
const figures = {
  keyboardType: "numbers-and-punctuation",
  autoComplete: "off",
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

function useDayText() {
  const { t } = useTranslation();
  const { dateLocale, today } = useFormat();
  const order = useMemo(() => dayOrder(dateLocale), [dateLocale]);
  return {
    pattern: order.map((part) => t(`common.dates.pattern.${part}`)).join("/"),
    read: (typed: string) => readDay(typed, order, today),
    write: (day: Day | null) => (day ? writeDay(day, order) : ""),
  };
}

function DayInput(props: InputProps & { value: string; onChangeText: (typed: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { pattern, read, write } = useDayText();
  const calendar = useDisclosure();
  const pick = (day: Day) => {
    props.onChangeText(write(day));
    calendar.close();
  };
  // Someone at a keyboard types the date, so Tab passes the button by.
  const button = (
    <IconButton
      tabIndex={-1}
      icon="calendar-outline"
      size={20}
      color="muted"
      label={t("common.dates.openCalendar")}
      disabled={props.disabled}
      onPress={calendar.open}
    />
  );
  return (
    <>
      <Input {...figures} placeholder={pattern} trailing={button} {...props} />
      <Sheet flush scroll={false} title={props.label} visible={calendar.visible} onClose={calendar.close}>
        <CalendarFrame>
          <DayCalendar value={valueOf(read(props.value))} onPick={pick} />
        </CalendarFrame>
      </Sheet>
    </>
  );
}

/** Holds a day, or null while it is empty. */
export function DayField<Values extends FieldValues>({ form, name, ...rest }: Props<Values>): ReactNode {
  const { read, write } = useDayText();
  const { typed, type, error, input } = useTypedField<Day, string, Values>(form, name, {
    read: (text) => (text.trim() ? read(text) : { value: null }),
    write,
  });
  return <DayInput value={typed} onChangeText={type} error={error} {...input} {...rest} />;
}

const NOON = "12:00";

/** Holds an instant, or null while it is empty. It shows the fleet's clock, and a day with no time means noon. */
export function DateTimeField<Values extends FieldValues>({
  form,
  name,
  disabled,
  autoFocus,
  ...frame
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const days = useDayText();
  const clock = useDisclosure();
  const textScale = useTextScale();
  const { typed, type, error, input } = useTypedField<Instant, { day: string; time: string }, Values>(form, name, {
    read: (text) => {
      if (!text.day.trim() && !text.time.trim()) return { value: null };
      const day = days.read(text.day);
      const time = readTime(text.time.trim() || NOON);
      if ("problem" in day) return day;
      return "problem" in time ? time : { value: instantAt(day.value, time.value, timeZone) };
    },
    write: (instant) => {
      const shown = instant ? wallClock(instant, timeZone) : { day: null, time: "" };
      return { day: days.write(shown.day), time: shown.time };
    },
  });

  const pickTime = (time: string) => {
    type({ ...typed, time });
    clock.close();
  };
  const both = { ...input, hideLabel: true, invalid: Boolean(error), disabled };
  const button = (
    <IconButton
      tabIndex={-1}
      icon="time-outline"
      size={20}
      color="muted"
      label={t("common.dates.openClock")}
      disabled={disabled}
      onPress={clock.open}
    />
  );

  return (
    <FieldFrame error={error} {...frame}>
      <Row wrap>
        <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 176 * textScale }}>
          <DayInput
            {...both}
            // Tidying the text now would write noon into the box that the user is about to type in.
            onBlur={typed.time ? input.onBlur : undefined}
            autoFocus={autoFocus}
            label={frame.label}
            value={typed.day}
            onChangeText={(day) => type({ ...typed, day })}
          />
        </View>
        <View style={{ flexGrow: 2, flexBasis: 124 * textScale }}>
          <Input
            {...both}
            {...figures}
            ref={undefined}
            label={t("common.dates.timeOf", { label: frame.label })}
            placeholder={NOON}
            trailing={button}
            value={typed.time}
            onChangeText={(time) => type({ ...typed, time })}
          />
        </View>
      </Row>
      <Sheet title={t("common.dates.chooseTime")} visible={clock.visible} onClose={clock.close}>
        <Clock value={valueOf(readTime(typed.time)) ?? NOON} onPick={pickTime} />
      </Sheet>
    </FieldFrame>
  );
}
