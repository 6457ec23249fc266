import { dayIn, monthOf, routes } from "@waytally/shared";
import { useMemo, useState, type ReactNode } from "react";
import { Banner, QueryScreen } from "@/components/ui";
import { RecordHistory } from "@/features/history";
import { useRecordPhotos } from "@/features/photos";
import { intoOpenMonth, useUnsentEntry } from "@/features/sync";
import { useFormat } from "@/hooks";
import { useApiQuery, useLookups } from "@/hooks/api";
import { codeText, useTranslation } from "@/i18n";
import { listedEntry } from "@/services/cache";
import type { EntryItem } from "@/services/outbox";
import { useCan, useMember } from "@/store/session-store";
import { setValues, type EntryForm, type Source } from "../entry-values";
import { useEditedEntry } from "../hooks/use-edited-entry";
import { AllocationsCard } from "./allocations-card";
import { EntryLayout } from "./entry-layout";
import { EntryView } from "./entry-view";

function UnsentNotice({ form, item: { refusal, draft } }: { form: EntryForm; item: EntryItem }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { closedMonths } = useLookups();
  if (!refusal) return <Banner icon="cloud-upload-outline" text={t("entries.notSentYet")} />;
  const occurredAt = intoOpenMonth(draft.occurredAt, closedMonths, format.timeZone);
  const redate = {
    label: t("sync.bookOn", { day: format.day(dayIn(occurredAt, format.timeZone)) }),
    onPress() {
      setValues(form, { occurredAt });
      void form.save();
    },
  };
  return (
    <Banner
      tone="negative"
      text={codeText(t, refusal.code)}
      action={refusal.code === "month_closed" ? redate : undefined}
    />
  );
}

function EntryEditor({ id, source }: { id: string; source: Source }): ReactNode {
  const { form, remove } = useEditedEntry(source);
  const { entry, unsent } = source;
  const photos = useRecordPhotos({ id, photoPaths: entry?.photoPaths ?? [] });
  return (
    <EntryLayout
      form={form}
      photos={photos}
      isPayment={Boolean(entry?.customerId)}
      notice={unsent && <UnsentNotice form={form} item={unsent} />}
      onDelete={remove}
    >
      {entry && <AllocationsCard entry={entry} />}
      {entry && <RecordHistory recordId={id} />}
    </EntryLayout>
  );
}

type Props = { id: string };

/** An entry from the outbox or from the books: its form, or only its facts where it may not be changed. */
export function ExistingEntry({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const { closedMonths, accountById } = useLookups();
  const office = useCan()("books.write");
  const memberId = useMember().id;
  const unsent = useUnsentEntry(id);
  const [opened] = useState<Source | undefined>(() => {
    const entry = listedEntry(id);
    return unsent ? { unsent } : entry && { entry };
  });
  // The server does not know an unsent entry. Once it does, the outbox puts its reply here.
  const query = useApiQuery(routes.entries.get, { id }, { enabled: !opened?.unsent });
  const source = useMemo<Source | undefined>(
    () => (unsent ? { unsent } : query.data ? { entry: query.data } : opened),
    [unsent, query.data, opened],
  );

  return (
    <QueryScreen leading="close" title={t("entries.viewTitle")} query={{ ...query, data: source }}>
      {(found, typedIn) => {
        const { entry } = found;
        const own =
          !entry ||
          office ||
          (entry.createdBy === memberId && entry.type === "expense" && accountById.has(entry.accountId));
        if (entry && !typedIn && (!own || closedMonths.has(monthOf(entry.day))))
          return <EntryView entry={entry} own={own} />;
        return <EntryEditor id={id} source={found} />;
      }}
    </QueryScreen>
  );
}
