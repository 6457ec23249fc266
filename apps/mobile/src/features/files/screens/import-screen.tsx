import type { ImportResult } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Button, Card, EmptyState, Screen } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useTranslation } from "@/i18n";
import { ChooseFile } from "../components/choose-file";
import { ImportDone } from "../components/import-done";
import { ImportSteps } from "../components/import-steps";
import { UploadProgress } from "../components/upload-progress";
import { usePreview, type Source } from "../hooks/use-preview";

type Props = { source: Source; onSource: (source: Source | null) => void };

function FileImport({ source, onSource }: Props): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const state = usePreview(source);
  const [booked, setBooked] = useState<ImportResult>();
  const { result, error } = state;
  const cancel = () => onSource(null);

  if (booked) return <ImportDone source={source} result={booked} onSource={onSource} />;
  if (result) {
    const options = state.stale ? { ...result.options, ...state.sent } : result.options;
    return (
      <ImportSteps
        source={source}
        preview={{ ...state, result, options, kind: source.kind }}
        onBooked={setBooked}
        onCancel={cancel}
      />
    );
  }

  const otherFile = { label: t("files.otherFile"), onPress: cancel };
  const fileAtFault = error?.code.startsWith("file_");
  return (
    <Screen title={t("files.title")} subtitle={source.file.name} width="form">
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title={t("files.notRead")}
          message={errorText(error)}
          action={fileAtFault ? otherFile : { label: t("common.retry"), onPress: state.retry }}
          secondAction={!fileAtFault && otherFile}
        />
      ) : (
        <Card>
          <UploadProgress sent={state.progress} working={t("files.reading")} />
          <Button variant="text" label={t("common.cancel")} onPress={cancel} />
        </Card>
      )}
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const [source, setSource] = useState<Source | null>(null);
  return source ? (
    <FileImport key={source.sheet} source={source} onSource={setSource} />
  ) : (
    <ChooseFile onChosen={setSource} />
  );
}
