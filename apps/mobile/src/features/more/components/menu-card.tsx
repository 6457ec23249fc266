import type { ReactNode } from "react";
import { Card, ListRow } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useNavigation } from "@/navigation";
import { screens } from "@/navigation/screens";
import { useCan } from "@/store/session-store";
import { menu, type Destination, type MenuGroup } from "../menu";

type Props = {
  group: MenuGroup;
  /** What stands at the end of a row, such as a count. */
  notes: Partial<Record<Destination, ReactNode>>;
  children?: ReactNode;
};

/** A group's rows, for the screens that the user's role may open. */
export function MenuCard({ group, notes, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const can = useCan();
  const rows = [...menu[group]].filter(([name]) => {
    const { access } = screens[name];
    return access !== "signedOut" && access !== "noFleet" && can(access);
  });
  if (rows.length === 0) return null;

  return (
    <Card flush title={t(`more.groups.${group}`)}>
      {rows.map(([name, title, icon]) => (
        <ListRow
          key={name}
          chevron
          icon={icon}
          title={t(title)}
          trailing={notes[name]}
          onPress={() => navigation.navigate(name)}
        />
      ))}
      {children}
    </Card>
  );
}
