import { create } from "zustand";
import { errorCode } from "@/hooks";
import { codeText, i18n } from "@/i18n";

type Action = { label: string; onPress: () => void };
export type Notice = { type: "success" | "error"; text: string; action?: Action };

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

const show =
  (type: Notice["type"]) =>
  (text: string, action?: Action): void =>
    useNotice.setState({ notice: { type, text, action } });

const success = show("success");
const error = show("error");
const failure = (thrown: unknown): undefined => void error(codeText(i18n.t, errorCode(thrown)));

/** A short message that blocks nothing, with an action such as "Undo" if there is one. A sheet would cover it. */
export const toast = {
  success,
  error,
  /** Words whatever a request threw. */
  failure,
  /** For a write that has no form: tells that it worked, or why not. */
  outcome: (work: Promise<unknown>, done: string): Promise<void> => work.then(() => success(done), failure),
};
