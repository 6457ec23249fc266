import { routes, type Member } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { RadioCard } from "@/components/form";
import { Banner, Button, Card, ListRow, QueryState, Screen, Stack } from "@/components/ui";
import { useUnsentCount } from "@/features/sync";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useFleet, useMember } from "@/store/session-store";
import { DeleteFleet } from "../components/delete-fleet";
import { HandOver } from "../components/hand-over";
import { useDeleteAccount } from "../hooks/use-delete-account";

const fates = ["handOver", "deleteFleet"] as const;

function LastAdmin({ heirs }: { heirs: Member[] }): ReactNode {
  const { t } = useTranslation();
  const { name } = useFleet();
  const [fate, setFate] = useState<(typeof fates)[number]>();
  const options = fates.map((value) => ({
    value,
    label: t(`settings.deletion.${value}`),
    detail: t(`settings.deletion.${value}Hint`),
  }));
  return (
    <>
      <Banner tone="info" text={t("settings.deletion.lastAdmin", { name })} />
      <RadioCard label={t("settings.deletion.fate")} options={options} value={fate} onChange={setFate} />
      {fate === "handOver" && <HandOver heirs={heirs} />}
      {fate === "deleteFleet" && <DeleteFleet />}
    </>
  );
}

function Leaver(): ReactNode {
  const { t } = useTranslation();
  const { name } = useFleet();
  const { deleteAccount, deleting } = useDeleteAccount();
  return (
    <>
      <Card flush>
        <ListRow
          icon="trash-outline"
          tone="negative"
          title={t("settings.deletion.goes")}
          subtitle={t("settings.deletion.final")}
        />
        <ListRow
          icon="book-outline"
          title={t("settings.deletion.stays")}
          subtitle={t("settings.deletion.staysHint", { name })}
        />
      </Card>
      <Button
        variant="danger"
        label={t("settings.deletion.action")}
        loading={deleting}
        onPress={() => deleteAccount()}
      />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMember();
  const members = useApiList(routes.members.list, {});
  const count = useUnsentCount();

  return (
    <Screen title={t("settings.deletion.title")} width="form">
      <Stack gap="lg">
        {count > 0 && (
          <Banner text={t("settings.deletion.unsent", { count })} onPress={() => navigation.navigate("Outbox")} />
        )}
        <QueryState query={members}>
          {(all) => {
            const heirs = all.filter(({ id, active, userId }) => id !== me.id && active && userId !== null);
            const lastAdmin = me.role === "admin" && !heirs.some(({ role }) => role === "admin");
            return lastAdmin ? <LastAdmin heirs={heirs} /> : <Leaver />;
          }}
        </QueryState>
      </Stack>
    </Screen>
  );
}
