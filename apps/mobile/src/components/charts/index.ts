export { BarChart } from "./bar-chart";
export { DonutChart } from "./donut-chart";
export { RankBars } from "./rank-bars";
export { TrendLine } from "./trend-line";
