import { categoryIcons, type CategoryIcon } from "@waytally/shared";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useField, type FieldProps } from "@/components/form";
import { categoryGlyphs, FieldFrame, IconButton, Row } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { makeStyles, radius } from "@/theme";

export function IconField<Values extends FieldValues>({ form, name, label }: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useField<CategoryIcon, Values>(form, name);
  return (
    <FieldFrame label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {categoryIcons.map((icon) => (
          <IconButton
            key={icon}
            role="radio"
            aria-checked={icon === value}
            icon={categoryGlyphs[icon]}
            label={t(`categories.icons.${icon}`)}
            color={icon === value ? "onPrimary" : "primary"}
            style={[styles.tile, icon === value && styles.chosen]}
            onPress={() => onChange(icon)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { borderRadius: radius.md, backgroundColor: colors.band },
  chosen: { backgroundColor: colors.primary },
}));
