import { useMemo } from 'react';
import { View } from 'react-native';
import type { PieData } from '../../../analytics/charts/pie';
import { Typography } from '../../Typography';
import { ChartCard } from '../ChartCard';
import { useReadout } from '../hooks/useReadout';
import { useViewport } from '../hooks/useViewport';
import { LegendSymbol } from '../LegendSymbol';
import { getSliceColor, NEUTRAL_COLOR } from '../palette';
import { DonutPlot } from '../plots/DonutPlot';
import { useStyles } from '../styles/PieChart.styles';
import { buildPieText } from '../text/pieText';
import type { ChartProps } from './chartProps';

/** The legend gets the rest of the card's width. */
const DONUT_WIDTH_RATIO = 0.44;

export function PieChart({ data, context, card, plotHeight }: ChartProps<PieData>) {
  const styles = useStyles();
  const { viewport, onLayout } = useViewport(plotHeight);
  const text = useMemo(() => buildPieText(context, data), [context, data]);
  const { cardProps, plotProps } = useReadout(text);
  const colors = data.slices.map((slice, index) =>
    slice.type === 'other' ? NEUTRAL_COLOR : getSliceColor(context.metric.colour, index),
  );
  return (
    <ChartCard {...card} {...cardProps}>
      <View onLayout={onLayout} style={styles.row}>
        <DonutPlot
          {...plotProps}
          slices={data.slices}
          colors={colors}
          total={text.total}
          diameter={Math.floor(Math.min(viewport.height, viewport.width * DONUT_WIDTH_RATIO))}
        />
        <View style={styles.legend}>
          {data.slices.map((slice, index) => {
            const weight = slice === plotProps.selectedPoint ? 'bold' : 'medium';
            return (
              <View key={index} style={styles.legendRow}>
                <LegendSymbol color={colors[index]} />
                <Typography variant="controlSmall" weight={weight} style={styles.legendLabel}>
                  {text.formatLabel(slice)}
                </Typography>
                <Typography variant="controlSmall" weight={weight} color="textSecondary">
                  {text.formatShare(slice)}
                </Typography>
              </View>
            );
          })}
        </View>
      </View>
    </ChartCard>
  );
}
