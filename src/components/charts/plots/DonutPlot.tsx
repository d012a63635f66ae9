import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  computePieLayout,
  findSliceAt,
  INNER_RADIUS_RATIO,
} from '../../../analytics/charts/layout/pieLayout';
import { estimateTextWidth } from '../../../analytics/charts/layout/viewport';
import type { PieSlice } from '../../../analytics/charts/pie';
import type { ValueParts } from '../../../i18n/valueFormatter';
import { textVariants } from '../../../theme';
import { AppText } from '../../AppText';
import { useStyles } from '../styles/PieChart.styles';
import { TouchSurface, type SelectionProps } from './TouchSurface';

const UNSELECTED_OPACITY = 0.3;
const TOTAL_VARIANTS = ['heading', 'subheading', 'control', 'controlSmall'] as const;
/** The fraction of the hole's diameter that the total can fill. */
const TOTAL_WIDTH_RATIO = 0.82;

interface DonutPlotProps extends SelectionProps<PieSlice> {
  slices: PieSlice[];
  /** One for each slice. */
  colors: string[];
  /** Shown in the hole when it fits. */
  total: ValueParts;
  diameter: number;
}

export function DonutPlot({ slices, colors, total, diameter, ...selectionProps }: DonutPlotProps) {
  const styles = useStyles();
  const radius = diameter / 2;
  const sectors = useMemo(() => computePieLayout(slices, radius), [slices, radius]);
  const { selectedPoint } = selectionProps;
  const holeDiameter = diameter * INNER_RADIUS_RATIO;
  const maxWidth = holeDiameter * TOTAL_WIDTH_RATIO;
  const totalVariant = TOTAL_VARIANTS.find(
    variant => estimateTextWidth(total.figure, textVariants[variant].fontSize) <= maxWidth,
  );
  return (
    <TouchSurface
      {...selectionProps}
      findPointAt={({ x, y }) => findSliceAt(sectors, { x: x - radius, y: y - radius })}
    >
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}
      >
        {sectors.map(({ slice, path }, index) => (
          <Path
            key={index}
            d={path}
            fill={colors[index]}
            fillOpacity={selectedPoint && selectedPoint !== slice ? UNSELECTED_OPACITY : 1}
          />
        ))}
      </Svg>
      {totalVariant && (
        <View style={styles.total}>
          <AppText variant={totalVariant} weight="bold" allowFontScaling={false}>
            {total.figure}
          </AppText>
          {total.unit !== undefined && (
            <AppText
              variant="controlSmall"
              color="textSecondary"
              numberOfLines={1}
              style={{ maxWidth }}
            >
              {total.unit}
            </AppText>
          )}
        </View>
      )}
    </TouchSurface>
  );
}
