import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyMetricList } from './components/EmptyMetricList';
import { HeaderActions } from './components/HeaderActions';
import { MetricCardList } from './components/MetricCardList';
import { MetricListSheets } from './components/MetricListSheets';
import { useMetricListViewModel } from './viewmodel/useMetricListViewModel';

export function MetricListScreen() {
  const { t } = useTranslation();
  const viewModel = useMetricListViewModel();
  const hasMetrics = viewModel.metrics.length > 0;
  return (
    <Screen
      type="tab"
      title={t('app.tabs.Metrics')}
      overline={viewModel.todayLabel}
      isScrollable={!hasMetrics}
      actions={hasMetrics && <HeaderActions viewModel={viewModel} />}
      pinnedContent={
        hasMetrics &&
        viewModel.isSearching && (
          <SearchField
            autoFocus
            label={t('metricList.search')}
            query={viewModel.query}
            onChange={viewModel.setQuery}
          />
        )
      }
    >
      {hasMetrics ? (
        <MetricCardList viewModel={viewModel} />
      ) : (
        <EmptyMetricList viewModel={viewModel} />
      )}
      <MetricListSheets viewModel={viewModel} />
    </Screen>
  );
}
