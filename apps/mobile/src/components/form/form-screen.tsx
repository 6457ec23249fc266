import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner, Button, confirm, IconButton, Screen, Sheet, Stack, toast, type ScreenProps } from "@/components/ui";
import { codeText, useTranslation } from "@/i18n";
import { useGoBack } from "@/navigation";
import type { FormControls } from "./use-api-form";
import { mayLeave, useLeaveGuard } from "./use-leave-guard";

type SaveProps = { form: FormControls; saveLabel?: string };

/** The Save button, under the reason why the last save failed. */
export function SaveBar({ form, saveLabel }: SaveProps): ReactNode {
  const { t } = useTranslation();
  const { failure } = form;
  const retry = failure?.retryable ? { label: t("common.retry"), onPress: form.save } : undefined;
  return (
    <>
      {failure && <Banner tone="negative" text={codeText(t, failure.code)} action={retry} />}
      <Button label={saveLabel ?? t("common.save")} loading={form.saving} onPress={form.save} />
    </>
  );
}

type Removal = {
  /** The question that is asked first. */
  title: string;
  message?: string;
  run: () => Promise<unknown>;
  /** In place of going back. */
  onRemoved?: () => void;
};

function RemoveButton({ form, title, message, run, onRemoved }: Removal & { form: FormControls }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [busy, setBusy] = useState(false);
  const remove = async () => {
    if (!(await confirm({ title, message, confirmLabel: t("common.delete"), danger: true }))) return;
    setBusy(true);
    try {
      await run();
      form.release();
      (onRemoved ?? goBack)();
    } catch (error) {
      toast.failure(error);
    }
    setBusy(false);
  };
  return (
    <IconButton
      icon="trash-outline"
      color="negative"
      label={t("common.delete")}
      disabled={busy}
      onPress={remove}
      style={styles.remove}
    />
  );
}

type Props = SaveProps & Omit<ScreenProps, "fab" | "scroll" | "onRefresh"> & { remove?: Removal | false };

export function FormScreen({ form, saveLabel, remove, actions, footer, children, ...screen }: Props): ReactNode {
  useLeaveGuard(form);
  return (
    <Screen
      leading="close"
      width="form"
      actions={
        (actions || remove) && (
          <>
            {actions}
            {remove && <RemoveButton form={form} {...remove} />}
          </>
        )
      }
      footer={
        <>
          {footer}
          <SaveBar form={form} saveLabel={saveLabel} />
        </>
      }
      {...screen}
    >
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}

type SheetProps = SaveProps & { title: string; onClose: () => void; children: ReactNode };

/** A short form in a sheet. Mount it only while it is open, so that it starts afresh each time. */
export function FormSheet({ form, saveLabel, title, onClose, children }: SheetProps): ReactNode {
  const close = async () => {
    if (await mayLeave(form)) onClose();
  };
  return (
    <Sheet visible title={title} onClose={close} footer={<SaveBar form={form} saveLabel={saveLabel} />}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ remove: { marginRight: -12 } });
