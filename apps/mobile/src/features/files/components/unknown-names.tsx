import { creatableLists, type FileName, type NameList } from "@waytally/shared";
import type { ReactNode } from "react";
import { Card, Divider, type PickerChoices } from "@/components/ui";
import { useTranslation } from "@/i18n";
import { useCounted } from "../hooks/use-counted";
import type { Preview } from "../hooks/use-preview";
import { Select } from "./select";

type Props = { preview: Preview; list: NameList; names: FileName[]; choices: PickerChoices<string> };

/** The words of one list that the fleet does not know, each to be mapped or added. */
export function UnknownNames({ preview: { options, change }, list, names, choices }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = useCounted();
  const create = { value: "create", label: t("files.details.create"), icon: "add" } as const;
  const offered = creatableLists.includes(list) ? [create, ...choices.options] : choices.options;
  const chosen = options.names ?? [];
  const [first] = names;

  const chooseOne = (value: string, choice: string) =>
    change({
      names: [...chosen.filter((name) => name.list !== list || name.value !== value), { list, value, choice }],
    });
  const chooseAll = (choice: string) =>
    change({
      names: chosen.filter((name) => name.list !== list),
      otherNames: { ...options.otherNames, [list]: choice },
    });

  return (
    <Card title={t("files.details.unknown", { list: t(`files.list.${list}`) })}>
      {names.length > 2 && (
        <>
          <Select
            label={t("files.details.all")}
            options={offered}
            value={names.every(({ choice }) => choice === first?.choice) ? first?.choice : null}
            onPick={(choice) => choice && chooseAll(choice)}
          />
          <Divider />
        </>
      )}
      {names.map(({ value, count, choice }) => (
        <Select
          key={value}
          label={value}
          detail={counted(count, "rows")}
          options={offered}
          value={choice}
          onPick={(picked) => picked && chooseOne(value, picked)}
        />
      ))}
    </Card>
  );
}
