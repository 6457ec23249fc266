import { useEffect, type ReactNode } from "react";
import { Banner } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { getPlatform } from "@/platform";
import { useAuthOptions } from "../hooks/use-auth-options";
import { AuthFrame, type FrameProps } from "./auth-frame";
import { Prompt } from "./prompt";

/** Shows which server a form will go to and whether it answers. A phone that knows none is asked for one first. */
export function SignedOutFrame({ invite, children, ...frame }: FrameProps & { invite: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const { server } = getPlatform();
  const { query } = useAuthOptions();
  const address = server.get();

  useEffect(() => {
    if (!address) navigation.replace("ServerAddress", { invite });
  }, [address, invite, navigation]);

  if (!address) return null;
  return (
    <AuthFrame {...frame}>
      {!query.data && Boolean(query.error) && (
        <Banner text={errorText(query.error)} action={{ label: t("common.retry"), onPress: query.refetch }} />
      )}
      {children}
      {server.changeable && (
        <Prompt
          text={address.replace("https://", "")}
          label={t("auth.server.change")}
          onPress={() => navigation.navigate("ServerAddress", { invite })}
        />
      )}
    </AuthFrame>
  );
}
