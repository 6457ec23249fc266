import type { Member } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { RadioCard } from "@/components/form";
import { Button, EmptyState, FieldFrame } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useDeleteAccount } from "../hooks/use-delete-account";

export function HandOver({ heirs }: { heirs: Member[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteAccount, deleting } = useDeleteAccount();
  const [heirId, setHeirId] = useState<string>();

  if (heirs.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t("settings.deletion.noHeir")}
        message={t("settings.deletion.noHeirMessage")}
        action={{ label: t("settings.deletion.openMembers"), onPress: () => navigation.navigate("Members") }}
      />
    );
  }

  const label = t("settings.deletion.heir");
  const options = heirs.map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    detail: t(`common.role.${role}`),
  }));
  return (
    <>
      <FieldFrame label={label}>
        <RadioCard label={label} options={options} value={heirId} onChange={setHeirId} />
      </FieldFrame>
      <Button
        variant="danger"
        label={t("settings.deletion.handOverAction")}
        disabled={!heirs.some(({ id }) => id === heirId)}
        loading={deleting}
        onPress={() => deleteAccount(heirId)}
      />
    </>
  );
}
