import { useMutation } from "@tanstack/react-query";
import { routes } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Banner, Button } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { callWithToken } from "@/services/api";
import { startSession } from "@/store/session-store";
import { AuthFrame } from "../components/auth-frame";
import { ConfirmAddress } from "../components/confirm-address";
import { SignUpForm, type NewLogin } from "../components/sign-up-form";
import { SignedOutFrame } from "../components/signed-out-frame";
import { useAuthOptions } from "../hooks/use-auth-options";

/** Comes before the session opens, since someone with an invite goes straight on into their fleet. */
function OfferToConfirm({ token, address }: NewLogin): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const skip = useMutation({ mutationFn: startSession });
  const confirmWith = async (code: string) => {
    await callWithToken(token)(routes.me.confirm, { code });
    await startSession(token);
  };
  return (
    <AuthFrame title={t("auth.confirm.title")}>
      <ConfirmAddress address={address} confirmWith={confirmWith} />
      {skip.isError && <Banner tone="negative" text={errorText(skip.error)} />}
      <Button
        variant="text"
        label={t("auth.confirm.later")}
        loading={skip.isPending}
        onPress={() => skip.mutate(token)}
      />
    </AuthFrame>
  );
}

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ invite }] = useParams("SignUp");
  const { reaches } = useAuthOptions();
  const [toConfirm, setToConfirm] = useState<NewLogin>();
  const onSignedUp = async (login: NewLogin) => {
    if (!login.confirmed && reaches(login.address)) setToConfirm(login);
    else await startSession(login.token);
  };

  if (toConfirm) return <OfferToConfirm {...toConfirm} />;
  return (
    <SignedOutFrame invite={invite} title={t("auth.signUp.title")} lead={invite && t("auth.signUp.invited")}>
      <SignUpForm key={invite} invite={invite} onSignedUp={onSignedUp} />
    </SignedOutFrame>
  );
}
