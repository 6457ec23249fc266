import { creatableLists, groupBy } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Banner, Card, EmptyState, Input } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useCounted } from "../hooks/use-counted";
import { useNameChoices } from "../hooks/use-name-choices";
import type { Preview } from "../hooks/use-preview";
import { hasDetails } from "../steps";
import { FormatQuestions } from "./format-questions";
import { Select } from "./select";
import { UnknownNames } from "./unknown-names";

type Props = { preview: Preview };

export function DetailsStep({ preview }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = useCounted();
  const { kind, result, options, change } = preview;
  const choices = useNameChoices(kind);
  const [customer, setCustomer] = useState(options.defaults?.customer ?? "");
  const gaps = result.names.filter(({ value }) => value === "");
  const unknown = result.names.filter(({ value }) => value !== "");
  const addable = unknown.filter(({ list, choice }) => !choice && creatableLists.includes(list));

  const fill = (list: string, value: string | null) =>
    change({ defaults: { ...options.defaults, [list]: value === "none" ? "" : (value ?? "") } });
  const addAll = () =>
    change({
      otherNames: { ...options.otherNames, ...Object.fromEntries(addable.map(({ list }) => [list, "create"])) },
    });

  if (!hasDetails(result)) {
    return (
      <EmptyState
        icon="checkmark"
        tone="positive"
        title={t("files.details.complete")}
        message={t("files.details.completeHint")}
      />
    );
  }
  return (
    <>
      <FormatQuestions preview={preview} />
      {gaps.length > 0 && (
        <Card title={t("files.details.gaps")}>
          {gaps.map(({ list, count, choice }) =>
            list === "customer" ? (
              <Input
                key={list}
                label={t("files.list.customer")}
                maxLength={120}
                value={customer}
                onChangeText={setCustomer}
                onBlur={() => fill(list, customer)}
              />
            ) : (
              <Select
                key={list}
                {...choices[list]}
                label={t(`files.list.${list}`)}
                detail={counted(count, "rows")}
                value={choice}
                onPick={(picked) => fill(list, picked)}
              />
            ),
          )}
        </Card>
      )}
      {addable.length > 1 && (
        <Banner
          tone="info"
          text={t("files.details.newNames", { count: addable.length })}
          action={{ label: t("files.details.createAll"), onPress: addAll }}
        />
      )}
      {[...groupBy(unknown, ({ list }) => list)].map(([list, names]) => (
        <UnknownNames key={list} preview={preview} list={list} names={names} choices={choices[list]} />
      ))}
    </>
  );
}
