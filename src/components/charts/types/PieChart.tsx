import clamp from 'lodash/clamp';
import { useMemo } from 'react';
import { View } from 'react-native';
import { estimateMaxTextWidth, type Viewport } from '../../../analytics/charts/layout/viewport';
import type { PieData } from '../../../analytics/charts/pie';
import { AppText } from '../../AppText';
import { ChartCard } from '../ChartCard';
import { useReadout } from '../hooks/useReadout';
import { useViewport } from '../hooks/useViewport';
import { LegendSymbol } from '../LegendSymbol';
import { listSliceColors } from '../palette';
import { DonutPlot } from '../plots/DonutPlot';
import { useStyles } from '../styles/PieChart.styles';
import { buildPieText } from '../text/pieText';
import type { ChartProps } from './chartProps';

const MIN_DIAMETER = 92;
const MAX_WIDTH_RATIO = 0.46;
/** The width of a legend row without its label: the symbol, the share and the gaps. */
const LEGEND_BASE_WIDTH = 76;

/** The donut takes the width that the legend's longest label leaves. */
function computeDiameter(labels: string[], { width, height, fontSize }: Viewport): number {
  const freeWidth = width - LEGEND_BASE_WIDTH - estimateMaxTextWidth(labels, fontSize);
  return Math.floor(clamp(freeWidth, MIN_DIAMETER, Math.min(height, width * MAX_WIDTH_RATIO)));
}

export function PieChart({ data, context, card, plotHeight }: ChartProps<PieData>) {
  const styles = useStyles();
  const { viewport, onLayout } = useViewport(plotHeight);
  const text = useMemo(() => buildPieText(context, data), [context, data]);
  const { cardProps, plotProps } = useReadout(text);
  const colors = listSliceColors(data, context.metric.colour);
  const labels = data.slices.map(text.formatLabel);
  return (
    <ChartCard {...card} {...cardProps}>
      <View onLayout={onLayout} style={styles.row}>
        <DonutPlot
          {...plotProps}
          slices={data.slices}
          colors={colors}
          total={text.total}
          diameter={computeDiameter(labels, viewport)}
        />
        <View style={styles.legend}>
          {data.slices.map((slice, index) => {
            const weight = slice === plotProps.selectedPoint ? 'bold' : 'medium';
            return (
              <View key={index} style={styles.legendRow}>
                <LegendSymbol color={colors[index]} />
                <AppText variant="controlSmall" weight={weight} style={styles.legendLabel}>
                  {labels[index]}
                </AppText>
                <AppText variant="controlSmall" weight={weight} color="textSecondary">
                  {text.formatShare(slice)}
                </AppText>
              </View>
            );
          })}
        </View>
      </View>
    </ChartCard>
  );
}
