import { checkInput, type FieldProblem, type RefusalCode } from "@waytally/shared";
import { useEffect, useRef, useState } from "react";
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import type * as z from "zod";
import { ApiError } from "@/services/api";
import { settleBlanks } from "./blanks";

type Options<Values extends FieldValues, Schema extends z.ZodObject, Result> = {
  /** A route of the contract, or a schema. A form that also edits checks against the create route. */
  check: { input: Schema } | Schema;
  /** An edit form puts its record's `version` here, so that it sends the version that its values came from. */
  defaultValues: Values;
  /** Builds the input where it differs from the fields. */
  prepare?: (values: NoInfer<Values>) => object;
  submit: (input: z.output<NoInfer<Schema>>, values: NoInfer<Values>) => Promise<Result>;
  onSaved?: (result: Result) => void;
  /** The field beside which a refusal belongs, where the server names none. */
  fieldOf?: Partial<Record<RefusalCode, Path<NoInfer<Values>>>>;
};

export type Failure = { code: string; retryable: boolean };

/** What a screen or a sheet needs of a form, whatever its fields. */
export type FormControls = {
  save: () => Promise<void>;
  saving: boolean;
  failure: Failure | null;
  dirty: boolean;
  /** Lets the form be left without a question, until it is edited again. */
  release: () => void;
  isReleased: () => boolean;
};

export type ApiForm<Values extends FieldValues> = UseFormReturn<Values, unknown, unknown> &
  FormControls & {
    /** A field on screen says so, and whether its text is unreadable. It returns the way to take that back. */
    enlist: (name: string, unreadable: boolean) => () => void;
    /**
     * Takes a newer copy of the record, and says whether it did. A form that was typed in takes it only after a save
     * was refused for being out of date, and keeps what was typed, so that nobody overwrites an edit unawares.
     */
    catchUp: (latest: Values) => boolean;
  };

function toErrors<Values extends FieldValues>(problems: FieldProblem[]): FieldErrors<Values> {
  const errors = {};
  for (const { field, code } of problems)
    set(errors, field || "form", { type: code, ...(get(errors, field) as object) });
  return errors;
}

export function useApiForm<Values extends FieldValues, Schema extends z.ZodObject, Result>({
  check,
  defaultValues,
  prepare = (values) => values,
  submit,
  onSaved,
  fieldOf = {},
}: Options<Values, Schema, Result>): ApiForm<Values> {
  const schema = "safeParse" in check ? check : check.input;
  const checked = (values: Values) => checkInput(schema, settleBlanks(schema, prepare(values), defaultValues));
  const form = useForm<Values, unknown, unknown>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const result = checked(values);
      return "data" in result ? { values, errors: {} } : { values: {}, errors: toErrors<Values>(result.problems) };
    },
  });

  const [failure, setFailure] = useState<Failure | null>(null);
  const [unreadable, setUnreadable] = useState<string[]>([]);
  const [saving, setSaving] = useState(false);
  const busy = useRef(false);
  const released = useRef(false);
  /** The fields on screen, and whether each is unreadable. A quick typist's Enter comes before the state has it. */
  const [shown] = useState(() => new Map<string, boolean>());
  const [enlist] = useState(() => (name: string, isUnreadable: boolean) => {
    shown.set(name, isUnreadable);
    if (isUnreadable) setUnreadable((names) => [...names, name]);
    return () => {
      shown.delete(name);
      if (isUnreadable) setUnreadable((names) => names.filter((other) => other !== name));
    };
  });

  const { subscribe, reset, getValues } = form;
  const dirty = form.formState.isDirty || unreadable.length > 0;

  const clashed = failure?.code === "stale_version";
  const opened = form.formState.defaultValues;
  const catchingUp = useRef(false);
  const catchUp = (latest: Values): boolean => {
    if (dirty && !clashed) return false;
    const typed = Object.entries(getValues()).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened?.[name]),
    );
    catchingUp.current = true;
    reset(latest);
    if (dirty) reset({ ...latest, ...Object.fromEntries(typed) }, { keepDefaultValues: true });
    catchingUp.current = false;
    return true;
  };

  useEffect(() => {
    if (defaultValues.version !== getValues().version) catchUp(defaultValues);
  });

  useEffect(() => {
    const callback = () => {
      released.current = false;
      if (!catchingUp.current) setFailure(null);
    };
    return subscribe({ formState: { values: true }, callback });
  }, [subscribe]);

  /** A problem with no field on screen would go unseen, so the banner words it. */
  const refuse = (problems: Pick<FieldProblem, "field" | "code">[]) => {
    setFailure({ code: problems.find(({ field }) => !shown.has(field))?.code ?? "invalid_input", retryable: false });
  };

  const fail = (error: unknown) => {
    if (!(error instanceof ApiError)) {
      console.error(error);
      return setFailure({ code: "unknown", retryable: true });
    }
    const field = fieldOf[error.code as RefusalCode];
    const problems = field ? [{ field, code: error.code }] : error.details;
    const placed = problems.filter((problem) => shown.has(problem.field));
    placed.forEach(({ field: name, code }, index) =>
      form.setError(name as Path<Values>, { type: code }, { shouldFocus: index === 0 }),
    );
    if (placed.length > 0) refuse(problems);
    else
      setFailure({
        code: error.code === "invalid_input" ? (problems[0]?.code ?? "invalid") : error.code,
        retryable: error.retryable,
      });
  };

  const attempt = async (): Promise<{ result: Result } | void> => {
    // Marks the fields and moves to the first bad one.
    await form.handleSubmit(() => undefined)();
    const values = form.getValues();
    const input = checked(values);
    if ("problems" in input) return refuse(input.problems);
    const unread = [...shown.keys()].find((name) => shown.get(name));
    if (unread) {
      form.setFocus(unread as Path<Values>);
      return refuse([]);
    }
    setFailure(null);
    setSaving(true);
    const result = await submit(input.data, values);
    form.reset(values, { keepValues: true });
    released.current = true;
    return { result };
  };

  const save = async () => {
    if (busy.current) return;
    busy.current = true;
    const saved = await attempt().catch((error: unknown) => (error instanceof SaveDeclined ? undefined : fail(error)));
    busy.current = false;
    setSaving(false);
    if (saved) onSaved?.(saved.result);
  };

  return {
    ...form,
    save,
    saving,
    failure,
    enlist,
    catchUp,
    dirty,
    release: () => void (released.current = true),
    isReleased: () => released.current,
  };
}

/** Thrown by a `submit` whose last question the user answered with no. The form stays as it is, with no error. */
export class SaveDeclined extends Error {}
