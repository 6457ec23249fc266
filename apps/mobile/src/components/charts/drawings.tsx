import type { ReactNode } from "react";
import { BarChart, LineChart, PieChart } from "react-native-gifted-charts";
import { useTheme } from "@/theme";

// The library draws only the shapes, and is handed points on the screen and never a negative value, which would make
// it grow without bound. Labels, the zero line and touch are ours.
const bare = (height: number) => ({
  height,
  maxValue: height,
  noOfSections: 1,
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  endSpacing: 0,
});

type RingProps = { size: number; slices: { value: number; color: string }[]; highlighted: number };

export function Ring({ size, slices, highlighted }: RingProps): ReactNode {
  const { colors } = useTheme();
  const lift = 5;
  const radius = size / 2 - lift;
  const data = slices.map((slice, index) => ({ ...slice, focused: index === highlighted && slices.length > 1 }));
  return (
    <PieChart
      donut
      sectionAutoFocus
      data={data}
      radius={radius}
      extraRadius={lift}
      innerRadius={radius * 0.6}
      innerCircleColor={colors.card}
    />
  );
}

type LineProps = { width: number; height: number; heights: number[] };

export function Line({ width, height, heights }: LineProps): ReactNode {
  const { colors } = useTheme();
  const step = width / heights.length;
  const data = heights.map((value, index) => ({ value, hideDataPoint: index < heights.length - 1 }));
  return (
    <LineChart
      {...bare(height)}
      data={data}
      width={width}
      spacing={step}
      initialSpacing={step / 2}
      thickness={3}
      color={colors.accent}
      dataPointsColor={colors.onHero}
      dataPointsRadius={5}
    />
  );
}

type ColumnsProps = {
  width: number;
  height: number;
  barWidth: number;

  bars: { value: number; frontColor: string; spacing: number }[];
};

export function Columns({ width, height, barWidth, bars }: ColumnsProps): ReactNode {
  const corner = Math.min(4, barWidth / 2);
  return (
    <BarChart
      {...bare(height)}
      disablePress
      data={bars}
      width={width}
      barWidth={barWidth}
      initialSpacing={0}
      barBorderTopLeftRadius={corner}
      barBorderTopRightRadius={corner}
    />
  );
}
