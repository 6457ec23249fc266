import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import {
  ChoiceChips,
  ErrorLine,
  FieldFrame,
  PickerSheet,
  Segmented,
  SelectBox,
  SwitchRow,
  type Option,
  type PickerChoices,
} from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useField, type FieldProps } from "./use-field";

type SelectProps = PickerChoices<string> & {
  /** Names a value that is not among the options, such as an archived truck. */
  valueLabel?: string;
  /** Called after the user has picked, to fill in what follows from it. */
  onPicked?: (value: string | null) => void;
};

export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  hideLabel,
  disabled,
  valueLabel,
  onPicked,
  ...choices
}: FieldProps<Values> & SelectProps): ReactNode {
  const { t } = useTranslation();
  const {
    value,
    onChange,
    error,
    input: { ref },
  } = useField<string | null, Values>(form, name);
  const picker = useDisclosure();
  const chosen = choices.options.find((option) => option.value === value);
  const pick = (picked: string | null) => {
    onChange(picked);
    onPicked?.(picked);
  };
  return (
    <>
      <SelectBox
        {...{ ref, label, hint, hideLabel, error, disabled }}
        icon={chosen?.icon}
        text={value ? (chosen?.label ?? valueLabel) : undefined}
        placeholder={choices.noneLabel ?? t("common.choose")}
        onPress={picker.open}
      />
      <PickerSheet
        title={label}
        visible={picker.visible}
        onClose={picker.close}
        value={value}
        onPick={pick}
        {...choices}
      />
    </>
  );
}

export function ChipsField<Values extends FieldValues>({
  form,
  name,
  options,
  disabled,
  segmented,
  ...frame
}: FieldProps<Values> & { options: readonly Option[]; segmented?: boolean }): ReactNode {
  const { value, onChange, error } = useField<string | null, Values>(form, name);
  const choice = { label: frame.label, options, value, onChange, disabled };
  return (
    <FieldFrame error={error} {...frame}>
      {segmented ? <Segmented {...choice} /> : <ChoiceChips wrap {...choice} />}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values>): ReactNode {
  const { value, onChange, error } = useField<boolean, Values>(form, name);
  return (
    <FieldFrame hideLabel label={label} error={error}>
      <SwitchRow bare label={label} hint={hint} disabled={disabled} value={Boolean(value)} onChange={onChange} />
    </FieldFrame>
  );
}

/** The problem of a field that has no control of its own, such as a list of stops as a whole. */
export function FieldError<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, "form" | "name">): ReactNode {
  return <ErrorLine text={useField(form, name).error} />;
}
