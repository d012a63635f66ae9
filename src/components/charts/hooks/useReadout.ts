import type { ChartText } from '../text/chartContext';
import { useSelection } from './useSelection';

/** Connects a plot's selection to its card's readout. text must be memoized. */
export function useReadout<Point>(text: ChartText<Point>) {
  const [selectedPoint, setSelectedPoint] = useSelection<Point>(text);
  return {
    cardProps: {
      headline: text.headline,
      readout: selectedPoint === undefined ? undefined : text.formatReadout(selectedPoint),
      onClearReadout: () => setSelectedPoint(undefined),
    },
    plotProps: { summary: text.summary, selectedPoint, onSelect: setSelectedPoint },
  };
}
