import { routes, type Import } from "@waytally/shared";
import type { ReactNode } from "react";
import { Badge, CardSlice, confirm, EmptyState, ListRow, PagedList, PillButton, Screen, toast } from "@/components/ui";
import { useFormat } from "@/hooks";
import { useApiPages, useApiUpload, useLookups } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useNavigation } from "@/navigation";
import { useCounted } from "../hooks/use-counted";

const icons = { entries: "receipt-outline", orders: "document-text-outline", vehicles: "truck-outline" } as const;
/** Undoing 200,000 rows takes about as long as booking them. */
const UNDO_TIMEOUT_MS = 300_000;

export function ImportHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const navigation = useNavigation();
  const { memberById } = useLookups();
  const imports = useApiPages(routes.imports.list, {});
  const undoing = useApiUpload(routes.imports.undo);

  const undo = async ({ id, fileName, totals, kind }: Import) => {
    const message = t("files.history.undoMessage", { name: fileName, what: counted(totals.count, kind) });
    const confirmLabel = t("files.history.undoConfirm");
    if (!(await confirm({ title: t("files.history.undoTitle"), message, confirmLabel, danger: true }))) return;
    await toast.outcome(
      undoing.mutateAsync({ input: { id }, timeoutMs: UNDO_TIMEOUT_MS }),
      t("files.history.undoDone"),
    );
  };

  const row = (item: Import, at: number) => {
    const { id, kind, fileName, totals, createdAt, createdBy, undoneAt } = item;
    const sums = (["expense", "income", "freight"] as const).map(
      (sum) => totals[`${sum}Cents`] !== 0 && `${t(`common.${sum}`)} ${format.amount(totals[`${sum}Cents`])}`,
    );
    const when = dotted(format.dateTime(createdAt), memberById.get(createdBy)?.displayName);
    return (
      <CardSlice first={at === 0} last={at === imports.items.length - 1}>
        <ListRow
          icon={icons[kind]}
          title={fileName}
          titleColor={undoneAt ? "muted" : undefined}
          subtitle={`${dotted(counted(totals.count, kind), ...sums)}\n${when}`}
          action={
            undoneAt ? (
              <Badge label={t("files.history.undone")} />
            ) : (
              <PillButton
                label={t("common.undo")}
                aria-label={t("files.history.undoOf", { name: fileName })}
                loading={undoing.isPending && undoing.variables.input.id === id}
                onPress={() => undo(item)}
              />
            )
          }
        />
      </CardSlice>
    );
  };

  return (
    <Screen title={t("files.history.title")} scroll={false}>
      <PagedList
        joined
        query={imports}
        items={imports.items}
        keyOf={({ id }) => id}
        renderItem={row}
        empty={
          <EmptyState
            icon="cloud-upload-outline"
            title={t("files.history.empty")}
            message={t("files.history.emptyHint")}
            action={{ label: t("files.title"), onPress: () => navigation.navigate("Import", {}) }}
          />
        }
      />
    </Screen>
  );
}
