import { oneTimeCode, routes } from "@waytally/shared";
import type { ReactNode } from "react";
import * as z from "zod";
import { SaveBar, useApiForm } from "@/components/form";
import { Sheet, Text, toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useSession } from "@/store/session-store";
import { askedIf } from "../asked-if";
import { useCodeSender } from "../hooks/use-code-sender";
import { SentCodeField } from "./code-fields";

type Props = { address: string; confirmWith: (code: string) => Promise<void> };

export function ConfirmAddress({ address, confirmWith }: Props): ReactNode {
  const { t } = useTranslation();
  const sender = useCodeSender();
  const sent = sender.sentTo !== undefined;
  const form = useApiForm({
    check: z.object({ code: askedIf(sent, oneTimeCode) }),
    defaultValues: { code: "" },
    submit: ({ code }) => (code ? confirmWith(code) : sender.send(address)),
  });
  return (
    <>
      <Text color="muted">{t("auth.confirm.why", { address })}</Text>
      <SentCodeField form={form} name="code" sender={sender} />
      <SaveBar form={form} saveLabel={sent ? t("auth.confirm.action") : t("auth.code.send")} />
    </>
  );
}

export function ConfirmAddressSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const address = useSession(({ me }) => me?.user.identifier);
  const confirm = useApiMutation(routes.me.confirm);
  const confirmWith = async (code: string) => {
    await confirm.mutateAsync({ code });
    onClose();
    toast.success(t("auth.confirm.done"));
  };
  if (!visible || !address) return null;
  return (
    <Sheet visible title={t("auth.confirm.title")} onClose={onClose}>
      <ConfirmAddress address={address} confirmWith={confirmWith} />
    </Sheet>
  );
}
