import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_LABELLED_AXIS_COUNT } from '../../../analytics/charts/layout/yAxes';
import type { SeriesPlotModel } from '../../../analytics/charts/plotModel';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import { ChartCard, type CardAppearance } from '../../../components/charts/ChartCard';
import { ChartLegend } from '../../../components/charts/ChartLegend';
import { useSelection } from '../../../components/charts/hooks/useSelection';
import { NEUTRAL_COLOR } from '../../../components/charts/palette';
import { SeriesPlot } from '../../../components/charts/SeriesPlot';
import type { ChartContext } from '../../../components/charts/text/chartContext';
import { listTimeAxisLegendItems } from '../../../components/charts/timeAxisLegend';
import { Figure } from '../../../components/Figure';
import { joinValueParts } from '../../../i18n/valueFormatter';
import type { Metric } from '../../../models/metric';
import { buildOverlayText } from '../services/overlayText';
import { assignSeriesColours } from '../services/seriesColours';
import { useStyles } from '../styles/OverlayChart.styles';

const AXIS_SIDES = ['left', 'right'] as const;

interface OverlayChartProps {
  card: CardAppearance;
  context: ChartContext;
  plot: SeriesPlotModel<SeriesPoint>;
  /** One for each layer of plot. */
  metrics: Metric[];
}

/** Each metric has a figure above the plot, where a finger on the plot does not cover it. */
export function OverlayChart({ card, context, plot, metrics }: OverlayChartProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = useMemo(() => buildOverlayText(context, plot, metrics), [context, plot, metrics]);
  const [selectedPoint, setSelectedPoint] = useSelection<SeriesPoint>(plot);
  const colours = assignSeriesColours(metrics);

  const legendItems = listTimeAxisLegendItems(context, plot, NEUTRAL_COLOR);
  if (plot.scales.length > MAX_LABELLED_AXIS_COUNT) {
    legendItems.push({ label: t('combine.overlay.ownScales') });
  }

  function renderFigure({ id, name }: Metric, index: number) {
    const axisSide = AXIS_SIDES[plot.layers[index].scaleIndex];
    const label =
      plot.scales.length === MAX_LABELLED_AXIS_COUNT
        ? t(`combine.overlay.axis.${axisSide}`, { name })
        : name;
    const value = text.formatLayerValue(index, selectedPoint);
    return (
      <View
        key={id}
        accessible
        aria-label={`${label}, ${joinValueParts(value)}`}
        style={styles.figure}
      >
        {/* Stays in the layout under the readout, so the plot never moves under a finger. */}
        <Figure
          {...text.formatLayerValue(index)}
          style={[styles.headline, selectedPoint && styles.hidden]}
        />
        {selectedPoint && (
          <Figure {...value} numberOfLines={1} adjustsFontSizeToFit style={styles.readout} />
        )}
        <ChartLegend items={[{ label, color: colours[index] }]} />
      </View>
    );
  }

  return (
    <ChartCard
      {...card}
      readout={selectedPoint && { title: text.formatPeriod(selectedPoint) }}
      onClearReadout={() => setSelectedPoint(undefined)}
    >
      <View style={styles.figures}>{metrics.map(renderFigure)}</View>
      <SeriesPlot
        model={plot}
        colors={colours}
        summary={text.summary}
        selectedPoint={selectedPoint}
        onSelect={setSelectedPoint}
      />
      <ChartLegend items={legendItems} />
    </ChartCard>
  );
}
