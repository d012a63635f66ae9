import { useTranslation } from 'react-i18next';
import type { MetricHistory } from '../../../analytics/history';
import { ChartCard } from '../../../components/charts/ChartCard';
import { EmptyPlot } from '../../../components/charts/EmptyPlot';
import { EmptyChart } from '../../../components/charts/types/EmptyChart';
import { TimeChart } from '../../../components/charts/types/TimeChart';
import type { Combination } from '../services/combination';
import { useCombinedChart } from '../viewmodel/useCombinedChart';
import { DayPairChart } from './DayPairChart';
import { OverlayChart } from './OverlayChart';

interface CombinedChartProps {
  combination: Combination;
  histories: MetricHistory[];
}

export function CombinedChart({ combination, histories }: CombinedChartProps) {
  const { t } = useTranslation();
  const { card, data, context, metrics } = useCombinedChart(combination, histories);

  switch (data.type) {
    case 'empty':
      return <EmptyChart card={card} context={context} data={data} />;
    case 'noSharedPeriod':
      return (
        <ChartCard {...card}>
          <EmptyPlot
            message={t('combine.noSharedPeriod.message')}
            hint={t('combine.noSharedPeriod.hint')}
          />
        </ChartCard>
      );
    case 'overlay':
      return <OverlayChart card={card} context={context} plot={data.plot} metrics={metrics} />;
    case 'time':
      return <TimeChart card={card} context={context} data={data} />;
    case 'dayPairs': {
      const [x, y] = metrics;
      return (
        <DayPairChart
          card={card}
          model={data.plot}
          xName={x.name}
          yName={y.name}
          color={y.colour}
        />
      );
    }
  }
}
