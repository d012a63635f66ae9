import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HeatmapData } from '../../../analytics/charts/heatmap';
import { isNearlyEqual } from '../../../analytics/tolerance';
import { ChartLegend } from '../ChartLegend';
import { SHADE_OPACITIES } from '../palette';
import { useStyles } from '../styles/Heatmap.styles';
import type { ChartContext } from '../text/chartContext';
import { isBooleanChart } from '../text/heatmapText';
import { formatQuantity, formatQuantityParts } from '../text/quantityText';

/** Names the values of the lightest and the darkest shade. */
export function HeatmapLegend({ data, context }: { data: HeatmapData; context: ChartContext }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatter, metric } = context;
  const { shades, shadedExtent, quantity } = data;
  const color = metric.colour;
  const isBoolean = isBooleanChart(context);

  function renderShades() {
    if (!shadedExtent) {
      return null;
    }
    const { min, max } = shadedExtent;
    const maxLabel = formatQuantity(formatter, max, quantity);
    if (isNearlyEqual(min, max)) {
      return <ChartLegend items={[{ label: isBoolean ? t('common.yes') : maxLabel, color }]} />;
    }
    return (
      <>
        <ChartLegend items={[{ label: formatQuantityParts(formatter, min, quantity).figure }]} />
        <View style={styles.swatches}>
          {shades.map(shade => (
            <View
              key={shade}
              style={[
                styles.swatch,
                { backgroundColor: color, opacity: SHADE_OPACITIES[shade - 1] },
              ]}
            />
          ))}
        </View>
        <ChartLegend items={[{ label: maxLabel }]} />
      </>
    );
  }

  return (
    <View style={styles.legend}>
      {isBoolean && <ChartLegend items={[{ label: t('common.no'), color, symbol: 'outline' }]} />}
      {renderShades()}
    </View>
  );
}
