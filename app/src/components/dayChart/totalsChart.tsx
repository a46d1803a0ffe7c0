import { TOTAL_RANGE, type DatedTotal } from "@athlete-monitor/domain/wellness";
import { FigureChart, type FigureChartProps } from "./figureChart";

type TotalsChartProps = Omit<FigureChartProps<DatedTotal>, "figure" | "range">;

export const TotalsChart = (props: TotalsChartProps) => (
  <FigureChart {...props} figure={({ total }) => total} range={TOTAL_RANGE} />
);
