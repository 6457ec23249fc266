export { FlowHero } from "./components/flow-hero";
export { ReportState } from "./components/report-state";
