import isEmpty from 'lodash/isEmpty';
import { useTranslation } from 'react-i18next';
import type { EmptyReason } from '../../../analytics/charts/chartData';
import { ChartCard } from '../ChartCard';
import { EmptyPlot } from '../EmptyPlot';
import type { ChartProps } from './chartProps';

export function EmptyChart({ data, context, card }: ChartProps<{ reason: EmptyReason }>) {
  const { t } = useTranslation();
  const isFilteredOut = data.reason === 'noEntries' && !isEmpty(context.options.filters);
  return (
    <ChartCard {...card}>
      <EmptyPlot
        message={t(`charts.empty.${data.reason}.message`)}
        hint={t(isFilteredOut ? 'charts.empty.filteredHint' : `charts.empty.${data.reason}.hint`)}
      />
    </ChartCard>
  );
}
