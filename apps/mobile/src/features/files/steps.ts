import type { ImportResult, QuestionKey } from "@waytally/shared";

export const steps = ["columns", "details", "review"] as const;
export type Step = (typeof steps)[number];

const ABOUT_THE_TABLE: readonly QuestionKey[] = ["encoding", "sheet", "columns"];
export const formatQuestions = ["dateOrder", "decimalSign", "signs", "positive"] as const;

export const exampleFor = ({ questions }: ImportResult, key: QuestionKey): string | undefined =>
  questions.find((question) => question.key === key)?.example;

/** How many choices a step still waits for. */
export function openChoices(step: Step, result: ImportResult): number {
  const asked = (keys: readonly QuestionKey[]) => result.questions.filter(({ key }) => keys.includes(key)).length;
  if (step === "columns") return asked(ABOUT_THE_TABLE);
  return step === "details" ? asked(formatQuestions) + result.names.filter(({ choice }) => !choice).length : 0;
}

/** A file of a known shape starts where something is left to do. */
export function firstStep(result: ImportResult): Step {
  return result.remembered ? (steps.find((step) => openChoices(step, result) > 0) ?? "review") : "columns";
}

/** Whether the second step has anything to show. */
export const hasDetails = (result: ImportResult): boolean =>
  result.questions.length > 0 || result.names.length > 0 || formatQuestions.some((key) => result.options[key]);
