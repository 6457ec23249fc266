import { routes, type Vehicle } from "@waytally/shared";
import type { ReactNode } from "react";
import { confirm, OverflowMenu, toast } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useApiMutation } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";

type Props = { vehicle: Vehicle; onRemoved?: () => void };

export function VehicleMenu({ vehicle: { id, version, plate, archived }, onRemoved }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const update = useApiMutation(routes.vehicles.update);
  const remove = useApiMutation(routes.vehicles.remove);
  const report = (error: unknown) => toast.error(errorText(error));
  const retire = async () => {
    const question = { title: t("vehicles.retire.title", { plate }), message: t("vehicles.retire.message") };
    if (await confirm({ ...question, confirmLabel: t("vehicles.retire.action"), danger: true }))
      await remove.mutateAsync({ id }).then(onRemoved, report);
  };
  return (
    <OverflowMenu
      items={[
        { label: t("common.edit"), icon: "create-outline", onPress: () => navigation.navigate("VehicleEdit", { id }) },
        archived
          ? {
              label: t("vehicles.unarchive"),
              icon: "arrow-undo-outline",
              onPress: () => void update.mutateAsync({ id, version, archived: false }).catch(report),
            }
          : { label: t("vehicles.retire.action"), icon: "archive-outline", danger: true, onPress: () => void retire() },
      ]}
    />
  );
}
