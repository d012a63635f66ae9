import { Text } from 'react-native-svg';
import type { Label } from '../../../analytics/charts/layout/viewport';
import { useTheme } from '../../../hooks/useTheme';
import { fonts } from '../../../theme';

/** The distance from the centre of Inter's digits to their baseline, in em. */
const BASELINE_OFFSET = 0.36;

export function AxisLabels({ labels, fontSize }: { labels: Label[]; fontSize: number }) {
  const { colors } = useTheme();
  return labels.map(({ text, x, y, anchor }, index) => (
    <Text
      key={index}
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      textAnchor={anchor}
      fontFamily={fonts.regular}
      fontSize={fontSize}
      fill={colors.textSecondary}
    >
      {text}
    </Text>
  ));
}
