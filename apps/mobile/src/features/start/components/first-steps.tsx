import type { ReactNode } from "react";
import { Badge, Card, Divider, ListRow } from "@/components/ui";
import { useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { useCan } from "@/store/session-store";

/** The office's checklist for a fleet that has no order yet. */
export function FirstSteps(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { vehicles, members } = useLookups();
  const can = useCan();
  const steps = [
    { name: "truck", icon: "truck-outline", done: vehicles.length > 0, open: () => navigate("VehicleEdit") },
    {
      name: "driver",
      icon: "person-outline",
      done: members.some(({ role }) => role === "driver"),
      open: can("fleet.manage") ? () => navigate("MemberEdit") : undefined,
    },
    { name: "order", icon: "document-text-outline", done: false, open: () => navigate("OrderEdit") },
  ] as const;
  const progress = t("start.progress", { done: steps.filter(({ done }) => done).length, steps: steps.length });

  return (
    <Card flush title={t("start.title")} aside={progress}>
      {steps.map(({ name, icon, done, open }) =>
        done ? (
          <ListRow
            key={name}
            icon="checkmark"
            tone="positive"
            title={t(`start.${name}.title`)}
            titleColor="muted"
            trailing={<Badge tone="positive" label={t("common.done")} />}
          />
        ) : (
          <ListRow
            key={name}
            icon={icon}
            title={t(`start.${name}.title`)}
            subtitle={t(open ? `start.${name}.hint` : "start.askAdmin")}
            chevron={Boolean(open)}
            onPress={open}
          />
        ),
      )}
      <Divider />
      <ListRow
        chevron
        icon="download-outline"
        title={t("start.import.title")}
        subtitle={t("start.import.hint")}
        onPress={() => navigate("Import")}
      />
    </Card>
  );
}
