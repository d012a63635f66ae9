import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DaySheet } from '../../components/entries/DaySheet';
import { TimelineList } from '../../components/entries/TimelineList';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { DeleteMetricSheet } from '../../components/metrics/DeleteMetricSheet';
import { Screen } from '../../components/Screen';
import { DeletedMetricScreen } from './components/DeletedMetricScreen';
import { MetricOverview } from './components/MetricOverview';
import { useMetricDetailViewModel } from './viewmodel/useMetricDetailViewModel';

export function MetricDetailScreen() {
  const { t } = useTranslation();
  const viewModel = useMetricDetailViewModel();
  const { history, histories, menu, menuSheet, daySheet, addEntry, editMetric, goBack } = viewModel;
  if (!history) {
    return <DeletedMetricScreen onGoBack={goBack} />;
  }

  const { metric } = history;
  const actions = (
    <>
      <IconButton icon="pencil-outline" label={t('metrics.edit')} onPress={editMetric} />
      <IconButton
        icon="dots-vertical"
        label={t('metricDetail.options')}
        onPress={() => menuSheet.open()}
      />
    </>
  );
  const footer = metric.archived ? (
    <Button
      icon="archive-arrow-up-outline"
      label={t('metricDetail.restore')}
      onPress={() => menu.toggleArchived(metric)}
    />
  ) : (
    <Button icon="plus" label={t('entries.add')} onPress={() => addEntry()} />
  );

  return (
    <Screen type="stack" title={metric.name} isScrollable={false} actions={actions} footer={footer}>
      <TimelineList
        sections={viewModel.sections}
        header={
          <MetricOverview
            history={history}
            onOpenDay={daySheet.open}
            onChartsRendered={viewModel.showTimeline}
          />
        }
        onEndReached={viewModel.loadOlderEntries}
      />
      <DaySheet
        sheet={daySheet}
        histories={histories}
        onAddEntry={metric.archived ? undefined : addEntry}
      />
      <MenuSheet
        sheet={menuSheet}
        title={metric.name}
        items={[
          menu.createEditItem(metric),
          menu.createArchiveItem(metric),
          menu.createDeleteItem(metric),
        ]}
      />
      <DeleteMetricSheet sheet={menu.deleteSheet} onDeleted={goBack} />
    </Screen>
  );
}
