import type { ReactNode } from "react";
import { Pair, PickerSheet, SelectBox, Stack, Text, type PickerChoices } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { layout } from "@/theme";

type Props<Value extends string> = PickerChoices<Value> & {
  label: string;
  /** Shown under the label. */
  detail?: string;
  value: Value | null | undefined;
  onPick: (value: Value | null) => void;
};

/** Something of the file on the left, and what it stands for on the right. A choice takes effect at once. */
export function Select<Value extends string>({ label, detail, ...picker }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const chosen = picker.options.find((option) => option.value === picker.value);
  return (
    <>
      <Pair min={110}>
        <Stack gap="none" justify="center" style={{ minHeight: layout.touch }}>
          <Text variant="strong">{label}</Text>
          {detail ? (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Stack>
        <SelectBox
          hideLabel
          label={label}
          text={chosen?.label}
          placeholder={picker.noneLabel ?? t("common.choose")}
          onPress={sheet.open}
        />
      </Pair>
      <PickerSheet {...picker} visible={sheet.visible} title={label} onClose={sheet.close} />
    </>
  );
}
