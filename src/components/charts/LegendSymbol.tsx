import Svg, { Circle, Line } from 'react-native-svg';

const DOT_SIZE = 10;
const LINE_WIDTH = 14;
const STROKE_WIDTH = 2;
const CENTER = DOT_SIZE / 2;

export interface LegendSymbolProps {
  color: string;
  /** Default: 'dot'. */
  symbol?: 'dot' | 'outline' | 'line' | 'dashedLine';
}

export function LegendSymbol({ color, symbol = 'dot' }: LegendSymbolProps) {
  const isLine = symbol === 'line' || symbol === 'dashedLine';
  const stroke = { stroke: color, strokeWidth: STROKE_WIDTH };
  return (
    <Svg width={isLine ? LINE_WIDTH : DOT_SIZE} height={DOT_SIZE}>
      {symbol === 'dot' && <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={color} />}
      {symbol === 'outline' && (
        <Circle cx={CENTER} cy={CENTER} r={CENTER - STROKE_WIDTH / 2} fill="none" {...stroke} />
      )}
      {isLine && (
        <Line
          x2={LINE_WIDTH}
          y1={CENTER}
          y2={CENTER}
          strokeDasharray={symbol === 'dashedLine' ? '3 2.5' : undefined}
          {...stroke}
        />
      )}
    </Svg>
  );
}
