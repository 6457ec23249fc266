import { routes, type Leave } from "@waytally/shared";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge, Button, Card, confirm, IconButton, ListRow, Pair, Stack, Text, toast } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiMutation, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useCan } from "@/store/session-store";
import { space } from "@/theme";
import { leaveLooks, statusTones } from "../leave-looks";

type Props = { leave: Leave };

export function LeaveCard({ leave }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const can = useCan();
  const { memberById } = useLookups();
  const decide = useApiMutation(routes.leave.decide);
  const remove = useApiMutation(routes.leave.remove);
  const { id, version, type, status } = leave;
  const pending = status === "pending";
  const kind = t(`leave.type.${type}`);
  const days = dotted(format.range({ from: leave.start, to: leave.end }), t("common.days", { count: leave.days }));
  const name = can("leave.oversee") ? memberById.get(leave.driverMemberId)?.displayName : undefined;
  const removal = pending ? t("leave.withdraw") : t("common.delete");
  const withdraw = async () => {
    const title = t(pending ? "leave.withdrawQuestion" : "leave.deleteQuestion");
    if (await confirm({ title, message: dotted(name, kind, days), confirmLabel: removal, danger: true }))
      await remove.mutateAsync({ id }).catch(toast.failure);
  };
  const answer = (decision: "approved" | "rejected") => () =>
    void decide.mutateAsync({ id, version, status: decision }).catch(toast.failure);
  return (
    <Card flush>
      <ListRow
        {...leaveLooks[type]}
        title={name ?? kind}
        tags={<Badge label={t(`leave.status.${status}`)} tone={statusTones[status]} />}
        subtitle={dotted(name !== undefined && kind, days)}
        action={
          (pending || can("leave.decide")) && (
            <IconButton icon="trash-outline" color="muted" label={removal} onPress={withdraw} />
          )
        }
      />
      {leave.reason ? (
        <Text variant="small" style={styles.below}>
          {leave.reason}
        </Text>
      ) : null}
      {pending && can("leave.decide") && (
        <Stack style={styles.below}>
          <Pair min={100}>
            <Button variant="secondary" label={t("leave.reject")} onPress={answer("rejected")} />
            <Button label={t("leave.approve")} onPress={answer("approved")} />
          </Pair>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  below: { paddingHorizontal: space.lg, paddingBottom: space.sm, paddingTop: space.xs },
});
