export { ExportButton } from "./components/export-button";
export { FleetArchiveButton } from "./components/fleet-archive-button";
