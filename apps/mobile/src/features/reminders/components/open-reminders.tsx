import { routes } from "@waytally/shared";
import type { ReactNode } from "react";
import { CardBand, CardSlice, EmptyState, HeroCard, PagedList } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiList } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { useAgenda } from "../hooks/use-agenda";
import { AgendaRow } from "./agenda-row";
import { NotificationBanner } from "./notification-banner";

type Props = { vehicleId?: string; onAdd: () => void };

export function OpenReminders({ vehicleId, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiList(routes.reminders.list, { done: false }, { essential: true });
  const agenda = useAgenda();
  const items = query.data ? agenda.items.filter((item) => !vehicleId || item.vehicle?.id === vehicleId) : [];
  const count = (...urgencies: string[]) =>
    format.number(items.filter((item) => urgencies.includes(item.urgency)).length);
  return (
    <PagedList
      joined
      query={query}
      items={items}
      keyOf={({ id }) => id}
      header={
        items.length > 0 && (
          <>
            <HeroCard
              label={t("reminders.needAttention")}
              text={count("overdue", "soon")}
              side={[{ label: t("reminders.urgency.overdue"), text: count("overdue"), accent: true }]}
            />
            <NotificationBanner />
          </>
        )
      }
      empty={
        <EmptyState
          icon="notifications-outline"
          title={t("reminders.empty.title")}
          message={t("reminders.empty.message")}
          action={{ label: t("reminders.add"), onPress: onAdd }}
        />
      }
      renderItem={(item, at) => {
        const first = items[at - 1]?.urgency !== item.urgency;
        return (
          <CardSlice first={first} last={items[at + 1]?.urgency !== item.urgency}>
            {first && <CardBand title={t(`reminders.urgency.${item.urgency}`)} />}
            <AgendaRow item={item} />
          </CardSlice>
        );
      }}
    />
  );
}
