export { FlowHero } from "./components/flow-hero";
