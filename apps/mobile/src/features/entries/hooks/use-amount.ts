import { centsToDecimal } from "@waytally/shared";
import { useRef } from "react";
import type { RefCallBack } from "react-hook-form";
import { useTypedField } from "@/components/form";
import { useFormat } from "@/hooks";
import { readAmount } from "@/lib/typed-text";
import type { EntryForm, EntryValues } from "../entry-values";
import { afterKey, ERASE } from "../keypad-text";

export type AmountControl = {
  typed: string;
  type: (text: string) => void;
  press: (key: string) => void;
  error: string | undefined;
  register: RefCallBack;
};

/** The amount's text, which the keypad and a keyboard both write. */
export function useAmount(form: EntryForm): AmountControl {
  const { decimalSign } = useFormat();
  const lastTyped = useRef("");
  const field = useTypedField<number, string, EntryValues>(form, "amountCents", {
    read: (text) => (text.trim() ? readAmount(text, decimalSign) : { value: null }),
    write: (cents) => (cents === null ? "" : centsToDecimal(cents, decimalSign)),
  });

  const type = (text: string): void => {
    lastTyped.current = text;
    field.type(text);
  };
  // An amount that was filled in has both its decimals, so the first digit starts a new one, as on a calculator.
  const press = (key: string): void =>
    type(afterKey(key === ERASE || field.typed === lastTyped.current ? field.typed : "", key, decimalSign));

  return { typed: field.typed, type, press, error: field.error, register: field.input.ref };
}
