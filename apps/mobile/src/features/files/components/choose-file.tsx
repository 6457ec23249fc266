import { importKinds, MAX_IMPORT_BYTES, routes } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Banner, Button, Card, ListRow, RadioGroup, Screen, Text } from "@/components/ui";
import { codeText, useLanguage, useTranslation } from "@/i18n";
import { useNavigation, useParams } from "@/navigation";
import { getPlatform } from "@/platform";
import { useFileDownload } from "../hooks/use-file-download";
import type { Source } from "../hooks/use-preview";
import { FormatButton } from "./format-button";

type Props = { onChosen: (source: Source) => void };

export function ChooseFile({ onChosen }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const platform = getPlatform();
  const [{ kind = "entries" }, setParams] = useParams("Import");
  const [failure, setFailure] = useState<string>();
  const template = useFileDownload(routes.imports.template);
  const what = t(`files.kind.${kind}`);

  const choose = async () => {
    const file = await platform.files.pickDocument().catch(() => setFailure("file_unreadable"));
    if (file && file.size > MAX_IMPORT_BYTES) setFailure("file_too_large");
    else if (file) onChosen({ kind, file });
  };

  return (
    <Screen title={t("files.title")} width="form">
      <Card flush title={t("files.start.what")}>
        <RadioGroup
          label={t("files.start.what")}
          options={importKinds.map((value) => ({
            value,
            label: t(`files.kind.${value}`),
            detail: t(`files.start.${value}`),
          }))}
          value={kind}
          onChange={(picked) => setParams({ kind: picked })}
        />
      </Card>
      {failure !== undefined && <Banner tone="negative" text={codeText(t, failure)} />}
      <Button icon="folder-open-outline" label={t("files.start.choose")} onPress={choose} />
      <Text variant="small" color="muted" align="center">
        {t("files.start.promise")}
      </Text>
      <Card flush>
        <ListRow
          icon="grid-outline"
          title={t("files.start.noFile")}
          subtitle={t("files.start.noFileHint")}
          action={
            <FormatButton
              label={t("files.start.template")}
              title={t("files.start.templateOf", { what })}
              icon="download-outline"
              busy={template.busy}
              onPick={(format) => template.start({ kind, format, language }, `${what}.${format}`)}
            />
          }
        />
        <ListRow
          chevron
          icon="time-outline"
          title={t("files.history.title")}
          subtitle={t("files.history.hint")}
          onPress={() => navigation.navigate("ImportHistory")}
        />
      </Card>
      <Banner tone="info" icon="bulb-outline" text={t("files.start.order")} />
    </Screen>
  );
}
