import { create } from "zustand";

type Action = { label: string; onPress: () => void };
export type Notice = { type: "success" | "error"; text: string; action?: Action };

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

const show =
  (type: Notice["type"]) =>
  (text: string, action?: Action): void =>
    useNotice.setState({ notice: { type, text, action } });

/** A short message that blocks nothing, with an action such as "Undo" if there is one. */
export const toast = { success: show("success"), error: show("error") };
