import { useRef, useState, type KeyboardEvent } from "react";
import { Platform, type PointerEvent, type ViewProps } from "react-native";
import type { ShownLine } from "@/features/sync";
import { useOpenLine } from "./use-open-line";
import type { Selection } from "./use-selection";

export const rowIdOf = (line: { id: string }, tableId: string): string => `${tableId}${line.id}`;

type TableKeys = {
  /** The one row that Tab stops at. The arrows go on from there. */
  cursorId: string | undefined;
  /** Ticks a row, or with Shift held every row up to it. */
  tick: (line: ShownLine) => void;
  tableProps: ViewProps;
};

/** The ledger's table without the mouse, and Shift with it. */
export function useTableKeys(tableId: string, lines: readonly ShownLine[], selection: Selection): TableKeys {
  const open = useOpenLine();
  const shiftHeld = useRef(false);
  const [movedTo, setMovedTo] = useState<string>();
  const rowOf = (line: ShownLine) => document.getElementById(rowIdOf(line, tableId));

  const onKeyDownCapture = (event: KeyboardEvent<HTMLElement>) => {
    const target = event.target as HTMLElement;
    // Rows are recycled, so the row that has the focus tells which line it shows now.
    const rowId = target.closest("[role=row]")?.id;
    const at = lines.findIndex((line) => rowIdOf(line, tableId) === rowId);
    const line = lines[at];
    if (!line || target.matches("button")) return;

    const move = (step: number) => {
      const next = lines[at + step];
      if (!next) return;
      rowOf(next)?.focus({ preventScroll: true });
      rowOf(next)?.scrollIntoView({ block: "nearest" });
      setMovedTo(next.id);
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

  return {
    cursorId: (lines.find((line) => line.id === movedTo) ?? lines[0])?.id,
    tick(line) {
      setMovedTo(line.id);
      if (shiftHeld.current) selection.extendTo(line);
      else selection.toggle(line);
    },
    tableProps: Platform.OS === "web" ? ({ onKeyDownCapture, onPointerDown } as ViewProps) : {},
  };
}
