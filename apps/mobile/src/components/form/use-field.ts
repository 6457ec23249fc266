import { useEffect, useState } from "react";
import { useController, type FieldPath, type FieldValues, type RefCallBack } from "react-hook-form";
import { codeText, useTranslation } from "@/i18n";
import type { Reading } from "@/lib/typed-text";
import { useWide } from "@/theme";
import type { ApiForm } from "./use-api-form";

export type FieldProps<Values extends FieldValues> = {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  hideLabel?: boolean;
  disabled?: boolean;
};

type Field<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** To spread on an `Input`. */
  input: { ref: RefCallBack; onBlur: () => void; onSubmitEditing?: () => void; blurOnSubmit?: boolean };
};

/** Binds a control to one field of a form. */
export function useField<Value, Values extends FieldValues = FieldValues>(
  form: ApiForm<Values>,
  name: FieldPath<Values>,
  unreadable = false,
): Field<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { enlist } = form;
  useEffect(() => enlist(name, unreadable), [enlist, name, unreadable]);

  const code = fieldState.error?.type ?? fieldState.error?.root?.type;
  const enterSaves = useWide() ? { onSubmitEditing: () => void form.save(), blurOnSubmit: false } : {};
  return {
    value: field.value,
    onChange: field.onChange,
    error: typeof code === "string" ? codeText(t, code) : undefined,
    input: { ref: field.ref, onBlur: field.onBlur, ...enterSaves },
  };
}

type Codec<Value, Typed> = {
  read: (typed: Typed) => Reading<Value | null>;
  write: (value: Value | null) => Typed;
};

type TypedField<Typed> = Pick<Field<unknown>, "error" | "input"> & { typed: Typed; type: (typed: Typed) => void };

/** A field whose text has to be read. While it cannot be, the form holds null for it and refuses to save. */
export function useTypedField<Value, Typed, Values extends FieldValues>(
  form: ApiForm<Values>,
  name: FieldPath<Values>,
  { read, write }: Codec<Value, Typed>,
): TypedField<Typed> {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<{ typed: Typed; value: Value | null; problem?: string; left?: boolean }>();
  const field = useField<Value | null | undefined, Values>(form, name, Boolean(draft?.problem));
  const value = field.value ?? null;

  // The value was set from outside, which overrules what was typed.
  const [seen, setSeen] = useState(value);
  if (value !== seen) {
    setSeen(value);
    if (value !== draft?.value) setDraft(undefined);
  }

  const type = (typed: Typed) => {
    const next = { typed, value: null, ...read(typed) };
    setDraft(next);
    field.onChange(next.value);
  };
  const onBlur = () => {
    setDraft(draft?.problem ? { ...draft, left: true } : undefined);
    field.input.onBlur();
  };

  // Half-typed text is no mistake yet.
  const due = draft?.left || form.failure || field.error;
  const error = draft?.problem && due ? codeText(t, draft.problem) : field.error;
  return { typed: draft ? draft.typed : write(value), type, error, input: { ...field.input, onBlur } };
}
