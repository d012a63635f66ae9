import { Path } from 'react-native-svg';
import type { Frame } from '../../../analytics/charts/layout/frame';
import { useTheme } from '../../../hooks/useTheme';
import { AxisLabels } from './AxisLabels';

export function Axes({ frame, fontSize }: { frame: Frame; fontSize: number }) {
  const { colors } = useTheme();
  return (
    <>
      <Path d={frame.gridPath} fill="none" stroke={colors.border} />
      <Path d={frame.baselinePath} fill="none" stroke={colors.borderStrong} />
      <AxisLabels labels={[...frame.xLabels, ...frame.yLabels]} fontSize={fontSize} />
    </>
  );
}
