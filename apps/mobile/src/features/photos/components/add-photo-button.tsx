import { MAX_PHOTOS } from "@waytally/shared";
import { useState, type ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { Banner, Button, Sheet, toast, useAfterDismiss } from "@/components/ui";
import { useDisclosure } from "@/hooks";
import { codeText, useTranslation } from "@/i18n";
import type { PhotoSource } from "@/platform";
import { useWide } from "@/theme";
import { pickAndKeep, type PickProblem } from "../pick-and-keep";

type Props = {
  /** How many the record has. */
  count: number;
  /** Called for each photo once it is safe on the device. */
  onKept: (photoId: string) => unknown;
  /** For a form, whose Save must wait until the photos have been kept. */
  onPicking?: (done: Promise<unknown>) => void;
};

export function AddPhotoButton({ count, onKept, onPicking }: Props): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { run, onDismiss } = useAfterDismiss();
  const atDesk = useWide() && Platform.OS === "web";
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);
  const room = MAX_PHOTOS - count;
  const tally = `${Math.min(count, MAX_PHOTOS)}/${MAX_PHOTOS}`;

  const pickFrom = async (source: PhotoSource): Promise<void> => {
    // Busy only from the picker's answer on, since some browsers never report that it was cancelled.
    const met = await pickAndKeep(source, room, onKept, (kept) => {
      setBusy(true);
      onPicking?.(kept);
    });
    setBusy(false);
    setProblem(met);
    if (met) sheet.open();
  };

  // The sheet goes first: iOS's picker answers while it is still leaving, and a sheet under it could not be closed then.
  const choose = (source: PhotoSource): void => {
    sheet.close();
    run(() => pickFrom(source));
  };
  const start = (): void => {
    setProblem(null);
    if (room <= 0) toast.error(codeText(t, "too_many_photos"));
    else if (atDesk) void pickFrom("library");
    else sheet.open();
  };
  const settings = { label: t("photos.openSettings"), onPress: () => void Linking.openSettings() };
  const disabled = busy || room <= 0;

  return (
    <>
      <Button
        variant="neutral"
        icon="camera-outline"
        label={tally}
        aria-label={`${t("photos.add")}, ${tally}`}
        loading={busy}
        onPress={start}
      />
      <Sheet visible={sheet.visible} title={t("photos.add")} onClose={sheet.close} onDismiss={onDismiss}>
        {problem && <Banner text={t(`photos.${problem}`)} action={problem === "notKept" ? undefined : settings} />}
        {!atDesk && (
          <Button
            icon="camera-outline"
            label={t("photos.camera")}
            disabled={disabled}
            onPress={() => choose("camera")}
          />
        )}
        <Button
          variant="secondary"
          icon="images-outline"
          label={t("photos.library")}
          disabled={disabled}
          onPress={() => choose("library")}
        />
      </Sheet>
    </>
  );
}
