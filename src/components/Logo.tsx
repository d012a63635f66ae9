import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { METRIC_COLOURS } from '../models/metric';

const TALLY_PATH = 'M26.4 71.4V52.6M40.9 71.4V42.6M55.4 71.4V33.6M69.9 71.4V24.6';
const DIAGONAL_PATH = 'M16 67L80 42.4';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={27} fill={colors.primaryContainer} />
      <G strokeLinecap="round">
        <Path d={TALLY_PATH} stroke={colors.accent} strokeWidth={7.2} />
        <Path d={DIAGONAL_PATH} stroke={colors.primaryContainer} strokeWidth={10.3} />
        <Path d={DIAGONAL_PATH} stroke={METRIC_COLOURS.amber} strokeWidth={5} />
      </G>
    </Svg>
  );
}
