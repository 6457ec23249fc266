export { DueRecurringRow } from "./components/due-recurring-row";
export { useDueRecurring } from "./hooks/use-due-recurring";
