import { useRef, type KeyboardEvent } from "react";
import { Platform, type PointerEvent, type ViewProps } from "react-native";
import useLatestCallback from "use-latest-callback";
import type { ShownLine } from "@/features/sync";
import { useOpenLine } from "./use-open-line";
import type { Selection } from "./use-selection";

export const rowIdOf = (line: { id: string }, tableId: string): string => `${tableId}${line.id}`;

type TableKeys = {
  /** Ticks a row, or with Shift held every row up to it. */
  tick: (line: ShownLine) => void;
  tableProps: ViewProps;
};

function firstRowIn(list: HTMLElement): HTMLElement | undefined {
  const topOf = (element: HTMLElement) => element.getBoundingClientRect().top;
  return [...list.querySelectorAll<HTMLElement>("[role=row][id]")]
    .filter((row) => topOf(row) >= topOf(list))
    .sort((a, b) => topOf(a) - topOf(b))[0];
}

/** The table's keys, and Shift with the mouse. Tab stops at the list as a whole, and the arrows go from row to row. */
export function useTableKeys(tableId: string, lines: readonly ShownLine[], selection: Selection): TableKeys {
  const open = useOpenLine();
  const shiftHeld = useRef(false);
  const rowOf = (line: ShownLine) => document.getElementById(rowIdOf(line, tableId));

  const onKeyDownCapture = (event: KeyboardEvent<HTMLElement>) => {
    const target = event.target as HTMLElement;
    if (!event.currentTarget.contains(target) || target.matches("button")) return;
    const row = target.closest("[role=row]");
    if (!row && event.key === "ArrowDown") {
      event.preventDefault();
      return firstRowIn(target)?.focus();
    }
    // Rows are recycled, so the row that has the focus tells which line it shows now.
    const at = lines.findIndex((line) => rowIdOf(line, tableId) === row?.id);
    const line = lines[at];
    if (!line) return;

    const move = (step: number) => {
      const next = lines[at + step];
      if (!next) return;
      rowOf(next)?.focus({ preventScroll: true });
      rowOf(next)?.scrollIntoView({ block: "nearest" });
      if (event.shiftKey && selection.allowed) selection.extendTo(next, line);
    };
    const command = event.ctrlKey || event.metaKey;
    const action = {
      ArrowDown: () => move(1),
      ArrowUp: () => move(-1),
      Enter: () => open(line),
      Escape: selection.clear,
      " ": () => selection.toggle(line),
      a: command && selection.allowed ? selection.selectAll : undefined,
    }[event.key];
    if (!action) return;
    event.preventDefault();
    event.stopPropagation();
    void action();
  };
  const onPointerDown = ({ nativeEvent }: PointerEvent) => void (shiftHeld.current = nativeEvent.shiftKey);
  const tick = useLatestCallback((line: ShownLine) => {
    if (shiftHeld.current) selection.extendTo(line);
    else selection.toggle(line);
  });

  return {
    tick,
    tableProps: Platform.OS === "web" ? ({ onKeyDownCapture, onPointerDown } as ViewProps) : {},
  };
}
