import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_LABELLED_AXIS_COUNT } from '../../../analytics/charts/layout/yAxes';
import type { SeriesPlotModel } from '../../../analytics/charts/plotModel';
import type { SeriesPoint } from '../../../analytics/seriesGrouping';
import { ChartCard, type CardAppearance } from '../../../components/charts/ChartCard';
import { ChartLegend, type LegendItem } from '../../../components/charts/ChartLegend';
import { useReadout } from '../../../components/charts/hooks/useReadout';
import { LegendSymbol } from '../../../components/charts/LegendSymbol';
import { SeriesPlot } from '../../../components/charts/SeriesPlot';
import type { ChartContext } from '../../../components/charts/text/chartContext';
import { Typography } from '../../../components/Typography';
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

export function OverlayChart({ card, context, plot, metrics }: OverlayChartProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const text = useMemo(() => buildOverlayText(context, plot, metrics), [context, plot, metrics]);
  const { cardProps, plotProps } = useReadout(text);
  const colours = assignSeriesColours(metrics);

  const notes: LegendItem[] = [];
  if (plot.layers.some(layer => layer.points.some(point => point.isPartial))) {
    const isLine = context.options.type === 'line';
    notes.push({
      label: t(isLine ? 'combine.overlay.partialDots' : 'combine.overlay.partialBars'),
    });
  }
  if (plot.scales.length > MAX_LABELLED_AXIS_COUNT) {
    notes.push({ label: t('combine.overlay.ownScales') });
  }

  function renderLegendRow({ id, name }: Metric, index: number) {
    const axisSide = AXIS_SIDES[plot.layers[index].scaleIndex];
    const label =
      plot.scales.length === MAX_LABELLED_AXIS_COUNT
        ? t(`combine.overlay.axis.${axisSide}`, { name })
        : name;
    const value = joinValueParts(text.formatLayerValue(index, plotProps.selectedPoint));
    return (
      <View key={id} accessible aria-label={`${label}, ${value}`} style={styles.legendRow}>
        <LegendSymbol color={colours[index]} />
        <Typography variant="control" weight="regular" color="textSecondary" style={styles.label}>
          {label}
        </Typography>
        <Typography variant="control" weight="semibold" align="right" style={styles.value}>
          {value}
        </Typography>
      </View>
    );
  }

  return (
    <ChartCard {...card} {...cardProps}>
      <SeriesPlot {...plotProps} model={plot} colors={colours} />
      <View style={styles.legend}>{metrics.map(renderLegendRow)}</View>
      <ChartLegend items={notes} />
    </ChartCard>
  );
}
