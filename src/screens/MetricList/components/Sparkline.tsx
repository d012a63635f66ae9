import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { getMeasurement } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';

const HEIGHT = 28;
const SLOT_WIDTH = 8.5;
const BAR_WIDTH = 6;
const BAR_RADIUS = 2;
const MIN_BAR_HEIGHT = 3;
const PAST_BAR_OPACITY = 0.45;
const LINE_WIDTH = 2;
const POINT_RADIUS = 3;

interface SparklineProps {
  metric: Metric;
  /** One value for each day, ending today. */
  values: (number | undefined)[];
}

export function Sparkline({ metric, values }: SparklineProps) {
  const isLine =
    getMeasurement(metric).aggregate === 'avg' &&
    values.filter(value => value !== undefined).length > 1;
  const Marks = isLine ? SparklineCurve : SparklineBars;
  return (
    <Svg aria-hidden width={(values.length - 1) * SLOT_WIDTH + BAR_WIDTH} height={HEIGHT}>
      <Marks metric={metric} values={values} />
    </Svg>
  );
}

function SparklineBars({ metric, values }: SparklineProps) {
  const { colors } = useTheme();
  const [min = 0, max = 0] = extent([0, ...values], value => value);
  const getY = scaleLinear([min, max > min ? max : 1], [HEIGHT, 0]);
  return values.map((value = 0, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value) - getY(0)));
    const isPastValue = value !== 0 && index < values.length - 1;
    return (
      <Rect
        key={index}
        x={index * SLOT_WIDTH}
        y={Math.min(getY(Math.max(value, 0)), HEIGHT - height)}
        width={BAR_WIDTH}
        height={height}
        rx={BAR_RADIUS}
        fill={value === 0 ? colors.border : metric.colour}
        fillOpacity={isPastValue ? PAST_BAR_OPACITY : 1}
      />
    );
  });
}

function SparklineCurve({ metric, values }: SparklineProps) {
  const [min = 0, max = 0] = extent(values, value => value);
  const getY = scaleLinear([min, max], [HEIGHT - POINT_RADIUS, POINT_RADIUS]);
  const points = values.flatMap((value, index): [number, number][] =>
    value === undefined ? [] : [[index * SLOT_WIDTH + POINT_RADIUS, getY(value)]],
  );
  const [lastX, lastY] = points[points.length - 1];
  return (
    <>
      <Path
        d={line()(points) ?? ''}
        fill="none"
        stroke={metric.colour}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={POINT_RADIUS} fill={metric.colour} />
    </>
  );
}
