import { routes, type ImportResult } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { mayLeave, useLeaveGuard } from "@/components/form";
import { Banner, Button, Row, Screen, Stack, StepBar, Text } from "@/components/ui";
import { useErrorText } from "@/hooks";
import { useApiUpload, useNewId } from "@/hooks/api";
import { useTranslation } from "@/i18n";
import { dotted } from "@/lib/dotted";
import { useWide } from "@/theme";
import { useCounted } from "../hooks/use-counted";
import type { Preview, Source } from "../hooks/use-preview";
import { firstStep, hasDetails, openChoices, steps } from "../steps";
import { ColumnsStep } from "./columns-step";
import { DetailsStep } from "./details-step";
import { ReviewStep } from "./review-step";
import { UploadProgress } from "./upload-progress";

type Props = { source: Source; preview: Preview; onBooked: (result: ImportResult) => void; onCancel: () => void };

export function ImportSteps({ source: { kind, file }, preview, onBooked, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const counted = useCounted();
  const errorText = useErrorText();
  const id = useNewId();
  const booking = useApiUpload(routes.imports.run);
  const { result, sent, stale, error } = preview;
  const [step, setStep] = useState(firstStep(result));
  const [progress, setProgress] = useState(0);
  const choices = { dirty: Object.keys(sent).length > 1, isReleased: () => false };
  useLeaveGuard(choices);

  const shown = steps.filter((each) => each !== "details" || each === step || hasDetails(result));
  const at = shown.indexOf(step);
  const [previous, next] = [shown[at - 1], shown[at + 1]];
  const open = openChoices(step, result);
  const what = counted(result.totals.count, kind);
  const bookable = result.questions.length === 0 && result.problemCount === 0 && result.totals.count > 0;

  const goBack = async () => {
    if (previous) setStep(previous);
    else if (await mayLeave(choices)) onCancel();
  };
  const book = () =>
    booking.mutate(
      {
        input: { id, kind, commit: "true", options: JSON.stringify(sent) },
        files: [file.part],
        onProgress: setProgress,
      },
      // The books may have changed since the preview, which then shows why nothing was booked.
      { onSuccess: (booked) => (booked.importId ? onBooked(booked) : preview.retry()) },
    );

  const footer = booking.isPending ? (
    <UploadProgress sent={progress} working={t("files.booking", { what })} />
  ) : (
    <>
      {error && (
        <Banner tone="negative" text={errorText(error)} action={{ label: t("common.retry"), onPress: preview.retry }} />
      )}
      {booking.error && !error && <Banner tone="negative" text={errorText(booking.error)} />}
      {open > 0 && (
        <Text role="status" variant="small" color="muted" align={wide ? "right" : "center"}>
          {t("files.open", { count: open })}
        </Text>
      )}
      <Row justify="space-between" align="stretch">
        <Button variant="neutral" label={t(previous ? "files.previous" : "files.otherFile")} onPress={goBack} />
        <Stack grow={!wide} style={wide && styles.main}>
          <Button
            label={next ? t("files.next") : result.totals.count > 0 ? t("files.book", { what }) : t("files.nothingNew")}
            loading={stale && !error}
            disabled={stale || (next ? open > 0 : !bookable)}
            onPress={next ? () => setStep(next) : book}
          />
        </Stack>
      </Row>
    </>
  );

  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={t(`files.step.${step}`)}
      subtitle={dotted(file.name, result.sheets.length > 1 && sent.sheet)}
      width={step === "review" ? "full" : "page"}
      toolbar={
        <StepBar done={at + 1} steps={shown.length} label={t("files.step.of", { step: at + 1, steps: shown.length })} />
      }
      footer={footer}
    >
      {step === "columns" && <ColumnsStep preview={preview} />}
      {step === "details" && <DetailsStep preview={preview} />}
      {step === "review" && <ReviewStep preview={preview} onStep={setStep} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ main: { minWidth: 240 } });
