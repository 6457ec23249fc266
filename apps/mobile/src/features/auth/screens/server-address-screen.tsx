import { field } from "@waytally/shared";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { TextField, useApiForm } from "@/components/form";
import { Banner, Button, Stack } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useGoBack, useNavigation, useParams } from "@/navigation";
import { getPlatform } from "@/platform";
import { changeServerAddress } from "@/services/api";
import { wipeCache } from "@/services/cache";
import { AuthFrame } from "../components/auth-frame";

const check = z.object({ address: field.text(300).min(1) });

export function ServerAddressScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [{ invite }] = useParams("ServerAddress");
  const { server } = getPlatform();

  const form = useApiForm({
    check,
    defaultValues: { address: server.get() },
    async submit({ address }) {
      await changeServerAddress(address);
      // It still holds the ways of signing in that the last server offered.
      await wipeCache();
    },
    onSaved: () => navigation.reset({ routes: [{ name: invite ? "SignUp" : "SignIn", params: { invite } }] }),
  });
  const typed = useWatch({ control: form.control, name: "address" });

  return (
    <AuthFrame title={t("auth.server.title")} lead={server.changeable ? t("auth.server.lead") : t("auth.server.fixed")}>
      <TextField
        form={form}
        name="address"
        label={t("auth.server.address")}
        placeholder="books.example.com"
        disabled={!server.changeable}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={server.changeable ? form.save : undefined}
      />
      {/^\s*http:/i.test(typed) && <Banner text={t("auth.server.unencrypted")} />}
      <Stack gap="sm">
        {form.failure && form.failure.code !== "invalid_input" && (
          <Banner tone="negative" text={t("auth.server.noAnswer")} />
        )}
        {server.changeable && <Button label={t("auth.server.connect")} loading={form.saving} onPress={form.save} />}
        {server.get() !== "" && <Button variant="text" label={t("common.back")} onPress={goBack} />}
      </Stack>
    </AuthFrame>
  );
}
