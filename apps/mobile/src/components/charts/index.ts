export { BarChart, type BarGroup } from "./bar-chart";
export { DonutChart, type Slice } from "./donut-chart";
export { RankBars } from "./rank-bars";
export { TrendLine, type Point } from "./trend-line";
