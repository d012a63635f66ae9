import type { CardAppearance } from '../ChartCard';
import type { ChartContext } from '../text/chartContext';

/** The props of the component for each type of ChartData. */
export interface ChartProps<Data> {
  data: Data;
  context: ChartContext;
  card: CardAppearance;
  plotHeight?: number;
}
