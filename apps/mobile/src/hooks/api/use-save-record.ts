import type { InputOf, OutputOf, Route } from "@waytally/shared";
import { changesOf } from "@/lib/changes";
import { useApiMutation } from "./use-api-mutation";
import { useNewId } from "./use-new-id";

type Save<Create extends Route, Update extends Route> = (
  input: InputOf<Create>,
  /** The form's values, which hold the version that they came from. */
  values: { version?: number },
  /** Fields that only an existing record has. */
  edits?: Partial<InputOf<Update>>,
) => Promise<OutputOf<Create> | OutputOf<Update>>;

/** A form's `submit`: it creates a record under one id however often it is tried, or sends what changed in `record`. */
export function useSaveRecord<Create extends Route, Update extends Route>(
  resource: { create: Create; update: Update },
  record: { id: string } | undefined,
): Save<Create, Update> {
  const id = useNewId();
  const create = useApiMutation(resource.create);
  const update = useApiMutation(resource.update);
  return (input, { version }, edits) =>
    record
      ? update.mutateAsync({ ...changesOf(record, { ...input, ...edits }), id: record.id, version } as InputOf<Update>)
      : create.mutateAsync({ ...input, id });
}
