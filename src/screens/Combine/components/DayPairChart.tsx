import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScatterPlotModel } from '../../../analytics/charts/plotModel';
import type { DayPair } from '../../../analytics/combined/dayPairs';
import { MIN_TREND_POINT_COUNT } from '../../../analytics/regression';
import type { CardAppearance } from '../../../components/charts/ChartCard';
import { ScatterCard } from '../../../components/charts/types/ScatterCard';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { buildDayPairText } from '../services/dayPairText';

interface DayPairChartProps {
  card: CardAppearance;
  model: ScatterPlotModel<DayPair>;
  xName: string;
  yName: string;
  color: string;
}

export function DayPairChart(props: DayPairChartProps) {
  const { model, xName, yName } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const calendar = useCalendar();
  const text = useMemo(
    () => buildDayPairText({ formatter, calendar }, model, { x: xName, y: yName }),
    [formatter, calendar, model, xName, yName],
  );
  const noTrendLabel = t('combine.dayPairs.noTrend', { count: MIN_TREND_POINT_COUNT });
  return <ScatterCard {...props} text={text} noTrendLabel={noTrendLabel} />;
}
