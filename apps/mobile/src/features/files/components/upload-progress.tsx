import type { ReactNode } from "react";
import { ProgressBar, Row, Spinner, Stack, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";

/** `working` is what the server does once it has the file. */
type Props = { sent: number; working: string };

export function UploadProgress({ sent, working }: Props): ReactNode {
  const { t } = useTranslation();
  const label = sent < 1 ? t("files.sending") : working;
  return (
    <Stack gap="sm" role="status">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        <Spinner />
      </Row>
      <ProgressBar share={sent} label={t("files.sending")} />
    </Stack>
  );
}
