import { routes, type Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { confirm, OverflowMenu, toast } from "@/components/ui";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { vehicle: Vehicle; onRemoved?: () => void };

export function VehicleMenu({ vehicle: { id, version, plate, archived }, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useApiMutation(routes.vehicles.update);
  const remove = useApiMutation(routes.vehicles.remove);
  const retire = async () => {
    const question = { title: t("vehicles.retire.title", { plate }), message: t("vehicles.retire.message") };
    if (await confirm({ ...question, confirmLabel: t("vehicles.retire.action"), danger: true }))
      await remove.mutateAsync({ id }).then(onRemoved, toast.failure);
  };
  return (
    <OverflowMenu
      items={[
        { label: t("common.edit"), icon: "create-outline", onPress: () => navigation.navigate("VehicleEdit", { id }) },
        archived
          ? {
              label: t("vehicles.unarchive"),
              icon: "arrow-undo-outline",
              onPress: () => void update.mutateAsync({ id, version, archived: false }).catch(toast.failure),
            }
          : { label: t("vehicles.retire.action"), icon: "archive-outline", danger: true, onPress: () => void retire() },
      ]}
    />
  );
}
