import type { ReactNode, Ref } from "react";
import type { TextInput } from "react-native";
import { useField } from "@/components/form";
import { Input, Row, Stack } from "@/components/ui";
import { AddPhotoButton, PhotoStrip, unsentPhoto, type Photo } from "@/features/photos";
import { useTranslation } from "@/i18n";
import { layout } from "@/theme";
import { setValues, type EntryForm, type EntryValues } from "../entry-values";

type Props = {
  form: EntryForm;
  values: EntryValues;
  /** Those that the entry already has. */
  saved: readonly Photo[];
  noteRef: Ref<TextInput>;
  onPicking: (done: Promise<unknown>) => void;
};

export function NoteAndPhotos({
  form,
  values: { addedPhotoIds, removedPhotos },
  saved,
  noteRef,
  onPicking,
}: Props): ReactNode {
  const { t } = useTranslation();
  const note = useField<string | null, EntryValues>(form, "note");
  const changed = [...addedPhotoIds, ...removedPhotos.map(({ id }) => id)];
  const photos = [...saved.filter(({ id }) => !changed.includes(id)), ...addedPhotoIds.map(unsentPhoto)];

  const add = (id: string): void => setValues(form, { addedPhotoIds: [...form.getValues("addedPhotoIds"), id] });
  const remove = (photo: Photo): void =>
    setValues(form, {
      addedPhotoIds: addedPhotoIds.filter((id) => id !== photo.id),
      removedPhotos: [...removedPhotos, photo],
    });

  return (
    <Row align="flex-start">
      <Stack grow>
        <Input
          quiet
          hideLabel
          ref={noteRef}
          icon="create-outline"
          value={note.value ?? ""}
          error={note.error}
          onChangeText={note.onChange}
          label={t("common.note")}
          placeholder={t("common.note")}
          returnKeyType="done"
        />
      </Stack>
      <PhotoStrip stacked photos={photos} side={layout.touch} onRemove={remove} />
      <AddPhotoButton count={photos.length} onKept={add} onPicking={onPicking} />
    </Row>
  );
}
