import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner, Button, Divider, Row, Segmented, Stack, Text } from "@/components/ui";
import { CreateFleetForm, useDeleteAccount } from "@/features/settings";
import { useDisclosure } from "@/hooks";
import { useTranslation } from "@/i18n";
import { useParams } from "@/navigation";
import { useSession } from "@/store/session-store";
import { AuthFrame } from "../components/auth-frame";
import { ConfirmAddressSheet } from "../components/confirm-address";
import { JoinFleetForm } from "../components/join-fleet-form";
import { useMayConfirmAddress } from "../hooks/use-auth-options";
import { useSignOut } from "../hooks/use-sign-out";

const ways = ["create", "join"] as const;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ invite }] = useParams("Onboarding");
  const me = useSession((session) => session.me);
  const [chosen, setChosen] = useState<(typeof ways)[number]>();
  const confirming = useDisclosure();
  const mayConfirm = useMayConfirmAddress();
  const signOut = useSignOut();
  const { deleteAccount, deleting } = useDeleteAccount();
  if (!me) return null;

  const way = chosen ?? (invite || me.inviteNeeded ? "join" : "create");
  return (
    <AuthFrame
      title={t("auth.welcome.title", { name: me.user.displayName })}
      lead={way === "create" ? t("auth.welcome.createLead") : t("auth.welcome.joinLead")}
    >
      {me.deactivated && <Banner text={t("auth.welcome.deactivated")} />}
      {!me.inviteNeeded && (
        <>
          <Segmented
            label={t("auth.welcome.ways")}
            options={ways.map((value) => ({ value, label: t(`auth.welcome.${value}`) }))}
            value={way}
            onChange={setChosen}
          />
          <Stack gap="lg" style={way !== "create" && styles.hidden}>
            <CreateFleetForm />
          </Stack>
        </>
      )}
      <Stack gap="lg" style={way !== "join" && styles.hidden}>
        <JoinFleetForm key={invite} invite={invite} />
      </Stack>
      <Divider />
      <Stack gap="none">
        <Text variant="small" color="muted" align="center">
          {t("auth.welcome.signedInAs", { address: me.user.identifier })}
        </Text>
        <Row wrap gap="none" justify="center">
          {mayConfirm && <Button variant="text" label={t("auth.confirm.title")} onPress={confirming.open} />}
          <Button variant="text" label={t("auth.signOut.action")} onPress={signOut} />
          <Button
            variant="text"
            label={t("settings.deletion.title")}
            loading={deleting}
            onPress={() => deleteAccount()}
          />
        </Row>
      </Stack>
      <ConfirmAddressSheet visible={confirming.visible} onClose={confirming.close} />
    </AuthFrame>
  );
}

// Both forms stay mounted, so that a look at one loses nothing typed into the other.
const styles = StyleSheet.create({ hidden: { display: "none" } });
