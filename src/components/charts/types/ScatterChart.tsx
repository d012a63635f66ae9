import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScatterData } from '../../../analytics/charts/scatter';
import { MIN_TREND_POINT_COUNT } from '../../../analytics/regression';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { buildScatterText } from '../text/scatterText';
import type { ChartProps } from './chartProps';
import { ScatterCard } from './ScatterCard';

export function ScatterChart({ data, context, ...chartProps }: ChartProps<ScatterData>) {
  const { t } = useTranslation();
  const text = useMemo(() => buildScatterText(context, data), [context, data]);
  const { metric } = context;
  return (
    <ScatterCard
      {...chartProps}
      model={data.plot}
      text={text}
      color={metric.colour}
      xName={metric.name}
      yName={formatValue2Name(metric)}
      noTrendLabel={t('charts.legend.noTrend', { count: MIN_TREND_POINT_COUNT })}
    />
  );
}
