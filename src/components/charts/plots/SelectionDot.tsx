import { Circle } from 'react-native-svg';
import type { Position } from '../../../analytics/charts/layout/viewport';
import { useTheme } from '../../../hooks/useTheme';

export function SelectionDot({ x, y, color }: Position & { color: string }) {
  const { colors } = useTheme();
  return (
    <>
      <Circle cx={x} cy={y} r={9} fill={color} fillOpacity={0.3} />
      <Circle cx={x} cy={y} r={5.5} fill={color} stroke={colors.surface} strokeWidth={2} />
    </>
  );
}
