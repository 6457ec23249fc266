import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { CategoryChoice } from "./use-category-choice";

/** The letter that, with Alt, leads to each part of the form. Browsers keep D, E and F for themselves. */
export const altKeys = {
  account: "A",
  when: "W",
  order: "O",
  vehicle: "V",
  driver: "P",
  note: "N",
  fuel: "L",
  refund: "R",
} as const;
export type Part = keyof typeof altKeys;

type Actions = {
  categories: CategoryChoice;
  mayChooseType: boolean;
  isAmount: (target: unknown) => boolean;
  focusAmount: () => void;
  goTo: (part: Part) => void;
  save: (addAnother: boolean) => void;
};

function categoryAction(key: string, { categories, mayChooseType }: Actions): (() => void) | undefined {
  const { offered, chosenId, choose, chooseType } = categories;
  if (mayChooseType && (key === "+" || key === "-")) return () => chooseType(key === "+" ? "income" : "expense");
  const step = { ArrowDown: 1, ArrowUp: -1 }[key];
  const wanted = step
    ? offered.at((offered.findIndex(({ category }) => category.id === chosenId) + step) % offered.length)
    : offered.find(({ letter }) => letter === key.toLowerCase());
  return wanted && (() => choose(wanted.category.id));
}

function actionOf(event: KeyboardEvent, target: HTMLElement, actions: Actions): (() => void) | undefined {
  const { key, code, altKey, shiftKey } = event;
  const command = event.ctrlKey || event.metaKey;
  if (key === "Enter") {
    // On a button, Enter alone presses it.
    return shiftKey || command || target.matches("input, body, [role=radio][aria-checked=true]")
      ? () => actions.save(shiftKey)
      : undefined;
  }
  if (command) return undefined;
  if (altKey) {
    const part = (Object.keys(altKeys) as Part[]).find((name) => code === `Key${altKeys[name]}`);
    return part && (() => actions.goTo(part));
  }
  if (target.matches("input") && !actions.isAmount(target)) return undefined;
  // The digit itself then lands in the amount, wherever the focus was.
  if (/^[\d.,]$/.test(key)) actions.focusAmount();
  return categoryAction(key, actions);
}

/** Quick entry without the mouse. */
export function useEntryKeys(actions: Actions): void {
  const focused = useIsFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const target = event.target as HTMLElement;
    if (event.isComposing || document.querySelector("[aria-modal=true]")) return;
    const action = actionOf(event, target, actions);
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !focused) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    // On the way down, since a text input lets no key bubble.
    document.addEventListener("keydown", listener, true);
    return () => document.removeEventListener("keydown", listener, true);
  }, [focused]);
}
