import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import upperFirst from 'lodash/upperFirst';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipSelector } from '../../../components/ChipSelector';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Metric } from '../../../models/metric';
import { useStyles } from '../styles/MetricCardList.styles';
import type { MetricListProps } from '../viewmodel/useMetricListViewModel';
import { DailyGoalsCard } from './DailyGoalsCard';
import { MetricCard } from './MetricCard';
import { SyncOverdueNotice } from './SyncOverdueNotice';

export function MetricCardList({ viewModel }: MetricListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatCategory } = useFormatter();
  const { categories, isSearching } = viewModel;
  const query = viewModel.query.trim();
  const listRef = useRef<FlashListRef<Metric>>(null);
  useScrollToTop(listRef);

  const openMenu = viewModel.menuSheet.open;
  const renderCard = useCallback<ListRenderItem<Metric>>(
    ({ item }) => <MetricCard metric={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  const header = (
    <View style={styles.header}>
      {viewModel.isSyncOverdue && <SyncOverdueNotice onPress={viewModel.openAccount} />}
      <DailyGoalsCard />
      {categories.length > 1 && (
        <ChipSelector
          label={t('metricList.category')}
          options={[
            { value: undefined, label: t('common.all') },
            ...categories.map(value => ({ value, label: formatCategory(value) })),
          ]}
          value={viewModel.category}
          onChange={viewModel.selectCategory}
        />
      )}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('metricList.gestureHint')}
      </AppText>
      {viewModel.canReorder && (
        <Button
          isCompact
          variant="text"
          icon="swap-vertical"
          label={t('metricList.reorder')}
          onPress={() => viewModel.reorderSheet.open()}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={viewModel.visibleMetrics}
      renderItem={renderCard}
      keyExtractor={metric => metric.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={isSearching ? undefined : header}
      ListFooterComponent={isSearching ? undefined : footer}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title={t('metricList.noMatch.title')}
          message={t('metricList.noMatch.message', { query })}
        >
          <Button
            icon="plus"
            label={t('metrics.create')}
            onPress={() => viewModel.openMetricEditor(upperFirst(query))}
          />
        </EmptyState>
      }
    />
  );
}
