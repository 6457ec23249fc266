import { centsToDecimal, fromKm, toKm } from "@waytally/shared";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { Input, type InputProps } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useTranslation } from "@/i18n";
import { readAmount, readNumber, type Reading } from "@/lib/typed-text";
import { useFleet } from "@/store/session-store";
import { useTypedField, type FieldProps } from "./use-field";

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, "value" | "onChangeText" | "onBlur" | "error" | "ref">;
type Reader = { read: (typed: string) => Reading<number>; write: (value: number) => string };

/** The keypad that has a minus sign. */
const signedKeypad = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
  default: "default",
} as const);

function FigureField<Values extends FieldValues>({
  form,
  name,
  read,
  write,
  ...rest
}: Props<Values> & Reader): ReactNode {
  const { typed, type, error, input } = useTypedField<number, string, Values>(form, name, {
    read: (text) => (text.trim() ? read(text) : { value: null }),
    write: (value) => (value === null ? "" : write(value)),
  });
  return (
    <Input selectTextOnFocus autoComplete="off" value={typed} onChangeText={type} error={error} {...input} {...rest} />
  );
}

/** Holds cents, or null while it is empty. */
export function AmountField<Values extends FieldValues>({
  signed,
  ...rest
}: Props<Values> & { signed?: boolean }): ReactNode {
  const { decimalSign } = useFormat();
  return (
    <FigureField
      read={(typed) => readAmount(typed, decimalSign, signed)}
      write={(cents) => centsToDecimal(cents, decimalSign)}
      keyboardType={signed ? signedKeypad : "decimal-pad"}
      trailing={useFleet().currency}
      {...rest}
    />
  );
}

type NumberProps = {
  decimals?: number;
  /** The form holds the typed number times this, rounded: 1000 for litres that are kept as millilitres. */
  scale?: number;
};

/** Holds a number that is not negative, or null while it is empty. */
export function NumberField<Values extends FieldValues>({
  decimals = 0,
  scale,
  ...rest
}: Props<Values> & NumberProps): ReactNode {
  const { decimalSign } = useFormat();
  const read = (typed: string) => {
    const reading = readNumber(typed, decimalSign, decimals);
    return scale && "value" in reading ? { value: Math.round(reading.value * scale) } : reading;
  };
  const write = (value: number) => String(Number((value / (scale ?? 1)).toFixed(decimals))).replace(".", decimalSign);
  return <FigureField read={read} write={write} keyboardType={decimals ? "decimal-pad" : "number-pad"} {...rest} />;
}

/** Shows the fleet's unit, and holds kilometres. */
export function DistanceField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { decimalSign, distanceUnit } = useFormat();
  const read = (typed: string) => {
    const reading = readNumber(typed, decimalSign, 0);
    return "value" in reading ? { value: toKm(reading.value, distanceUnit) } : reading;
  };
  return (
    <FigureField
      read={read}
      write={(km) => String(fromKm(km, distanceUnit))}
      keyboardType="number-pad"
      trailing={t(`common.distanceUnit.${distanceUnit}`)}
      {...props}
    />
  );
}
