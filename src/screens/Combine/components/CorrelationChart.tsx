import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDayPairPlot } from '../../../analytics/combined/combinedChart';
import type { Correlation } from '../../../analytics/correlations/correlation';
import { SeriesChart } from '../../../components/charts/types/SeriesChart';
import { useFormatter } from '../../../hooks/useFormatter';
import { buildGroupComparison } from '../services/groupComparison';
import { DayPairChart } from './DayPairChart';

interface ChartProps {
  correlation: Correlation;
  outcomeName: string;
}

function AmountChart({ correlation: { predictor, outcome, pairs }, outcomeName }: ChartProps) {
  const { t } = useTranslation();
  const plot = useMemo(
    () => buildDayPairPlot(pairs, predictor.metric, outcome.metric),
    [pairs, predictor, outcome],
  );
  return (
    <DayPairChart
      card={{ title: t('charts.title.scatter', { x: predictor.metric.name, y: outcomeName }) }}
      model={plot}
      xName={predictor.metric.name}
      yName={outcomeName}
      color={outcome.metric.colour}
    />
  );
}

function GroupChart({ correlation, outcomeName }: ChartProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { model, text, groupSummaries } = useMemo(
    () => buildGroupComparison(correlation, formatter),
    [correlation, formatter],
  );
  const { outcome } = correlation;
  return (
    <SeriesChart
      card={{ title: t(`combine.patterns.chartTitle.${outcome.type}`, { name: outcomeName }) }}
      model={model}
      text={text}
      colors={[outcome.metric.colour]}
      legendItems={groupSummaries.map(label => ({ label }))}
    />
  );
}

/** Draws two amounts as a scatter plot, and a correlation with an occurrence as two bars. */
export function CorrelationChart({ correlation }: { correlation: Correlation }) {
  const { t } = useTranslation();
  const { predictor, outcome, lagDays } = correlation;
  const { name } = outcome.metric;
  const outcomeName = lagDays === 0 ? name : t('combine.patterns.nextDayName', { name });
  const Chart = predictor.type === 'amount' && outcome.type === 'amount' ? AmountChart : GroupChart;
  return <Chart correlation={correlation} outcomeName={outcomeName} />;
}
