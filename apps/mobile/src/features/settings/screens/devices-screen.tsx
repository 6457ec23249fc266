import { routes, type Session } from "@waytally/shared";
import type { ReactNode } from "react";
import { Badge, Button, Card, confirm, ListRow, PillButton, QueryState, Screen, Text, toast } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiMutation, useApiQuery } from "@/hooks/api";
import { useTranslation } from "@/i18n";

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiQuery(routes.me.sessions, {});
  const end = useApiMutation(routes.me.endSession);
  const nameOf = ({ device }: Session) => device || t("settings.devices.unknown");

  const signOut = async (title: string, sessions: Session[]) => {
    const message = t("settings.devices.endMessage");
    if (!(await confirm({ title, message, confirmLabel: t("settings.devices.end"), danger: true }))) return;
    try {
      for (const { id } of sessions) await end.mutateAsync({ id });
    } catch (error) {
      toast.failure(error);
    }
  };

  const row = (session: Session) => (
    <ListRow
      key={session.id}
      icon={/Android|iOS/.test(session.device) ? "phone-portrait-outline" : "laptop-outline"}
      title={nameOf(session)}
      tags={session.current && <Badge tone="positive" label={t("settings.devices.current")} />}
      subtitle={
        session.current
          ? t("settings.devices.since", { when: format.dateTime(session.createdAt) })
          : t("settings.devices.lastUsed", { when: format.dateTime(session.lastUsedAt) })
      }
      action={
        !session.current && (
          <PillButton
            label={t("settings.devices.end")}
            loading={end.isPending && end.variables.id === session.id}
            onPress={() => signOut(t("settings.devices.endOne", { device: nameOf(session) }), [session])}
          />
        )
      }
    />
  );

  return (
    <Screen title={t("settings.devices.title")} width="form" onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ items }) => {
          const others = items.filter(({ current }) => !current);
          return (
            <>
              <Card flush>{[...items.filter(({ current }) => current), ...others].map(row)}</Card>
              {others.length > 1 && (
                <Button
                  variant="danger"
                  label={t("settings.devices.endOthers")}
                  onPress={() => signOut(t("settings.devices.endAll"), others)}
                />
              )}
              <Text variant="small" color="muted">
                {others.length > 0 ? t("settings.devices.advice") : t("settings.devices.onlyHere")}
              </Text>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
