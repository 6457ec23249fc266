import type { ReactNode } from "react";
import { Banner, Button, IconButton, Row, Stack } from "@/components/ui";
import { codeText, useTranslation } from "@/i18n";
import { makeStyles, radius, useWide } from "@/theme";
import type { EntryForm, EntryValues } from "../entry-values";

type Props = {
  form: EntryForm;
  values: EntryValues;
  onSave: (addAnother: boolean) => void;
  onDelete?: () => void;
  /** The keypad. */
  children: ReactNode;
};

export function EntryFooter({ form: { failure, saving }, values, onSave, onDelete, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const save = (): void => onSave(false);
  const retry = failure?.code === "invalid_input" ? undefined : { label: t("common.retry"), onPress: save };
  return (
    <>
      {failure && <Banner tone="negative" text={codeText(t, failure.code)} action={retry} />}
      {children}
      <Row>
        {onDelete && (
          <IconButton
            icon="trash-outline"
            color="negative"
            label={t("common.delete")}
            onPress={onDelete}
            style={styles.delete}
          />
        )}
        <Stack grow>
          <Button label={t(`entries.save.${values.refund ? "refund" : values.type}`)} loading={saving} onPress={save} />
        </Stack>
        {wide && !onDelete && (
          <Stack grow>
            <Button variant="secondary" label={t("entries.save.another")} onPress={() => onSave(true)} />
          </Stack>
        )}
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  delete: { borderRadius: radius.md, backgroundColor: colors.negativeSoft },
}));
