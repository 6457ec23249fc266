export { AgendaRow } from "./components/agenda-row";
export { DueBadge } from "./components/due-badge";
export { useAgenda, useDueCount } from "./hooks/use-agenda";
export { useDueWords } from "./hooks/use-due-words";
