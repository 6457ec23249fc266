import { nameKey } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Button, Card, CheckRow, Input, Text } from "@/components/ui";
import { FleetArchiveButton } from "@/features/files";
import { useTranslation } from "@/i18n";
import { useFleet } from "@/store/session-store";
import { useDeleteAccount } from "../hooks/use-delete-account";

export function DeleteFleet(): ReactNode {
  const { t } = useTranslation();
  const { id, name } = useFleet();
  const { deleteFleet, deleting } = useDeleteAccount();
  const [typed, setTyped] = useState("");
  const [keepLogin, setKeepLogin] = useState(false);
  return (
    <>
      <Card title={t("settings.deletion.copyFirst")}>
        <Text color="muted">{t("settings.deletion.copyFirstMessage")}</Text>
        <FleetArchiveButton />
      </Card>
      <Input
        label={t("settings.fleet.name")}
        hint={t("settings.deletion.typeNameHint", { name })}
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
        autoCorrect={false}
      />
      <CheckRow
        bare
        label={t("settings.deletion.keepLogin")}
        hint={t("settings.deletion.keepLoginHint")}
        value={keepLogin}
        onChange={setKeepLogin}
      />
      <Button
        variant="danger"
        label={keepLogin ? t("settings.deletion.fleetOnlyAction") : t("settings.deletion.fleetAction")}
        disabled={nameKey(typed) !== nameKey(name)}
        loading={deleting}
        onPress={() => deleteFleet(id, keepLogin)}
      />
    </>
  );
}
