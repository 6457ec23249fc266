import type { OutputOf, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { Sheet, Text } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { getPlatform } from "@/platform";
import { spokenCode } from "../spoken-code";
import { CodeToShare } from "./code-to-share";

type Props = { name: string; recovery: OutputOf<typeof routes.members.recoveryCode>; onClose: () => void };

export function RecoverySheet({ name, recovery, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const link = `${getPlatform().server.get()}/reset-password?recovery=true`;
  const code = spokenCode(recovery.code);
  return (
    <Sheet visible title={t("auth.reset.recoveryCode")} onClose={onClose}>
      <Text color="muted">{t("members.recovery.howTo", { name })}</Text>
      <CodeToShare
        label={recovery.identifier}
        code={code}
        link={link}
        expiresAt={recovery.expiresAt}
        message={t("members.recovery.message", { link, code, address: recovery.identifier })}
      />
    </Sheet>
  );
}
