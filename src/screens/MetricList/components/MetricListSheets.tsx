import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from '../../../components/MenuSheet';
import { MetricBadge } from '../../../components/MetricBadge';
import { DeleteMetricSheet } from '../../../components/metrics/DeleteMetricSheet';
import { ReorderSheet } from '../../../components/ReorderSheet';
import { useMetricMenu } from '../../../hooks/useMetricMenu';
import type { MetricListProps } from '../viewmodel/useMetricListViewModel';

const REORDER_BADGE_SIZE = 32;

export function MetricListSheets({ viewModel }: MetricListProps) {
  const { t } = useTranslation();
  const menu = useMetricMenu();
  const { newMetricSheet, menuSheet, reorderSheet } = viewModel;
  const menuMetric = menuSheet.value;
  const reorderItem: MenuItem = {
    icon: 'swap-vertical',
    title: t('metrics.reorder'),
    onPress: reorderSheet.open,
  };
  return (
    <>
      <MenuSheet
        sheet={newMetricSheet}
        title={t('metricList.newTitle')}
        items={[
          {
            icon: 'pencil-plus-outline',
            title: t('metrics.create'),
            subtitle: t('metricList.createHint'),
            onPress: viewModel.openMetricEditor,
          },
          {
            icon: 'view-grid-outline',
            title: t('metrics.browsePresets'),
            subtitle: t('metricList.presetsHint'),
            onPress: viewModel.openPresetGallery,
          },
        ]}
      />
      {menuMetric && (
        <MenuSheet
          sheet={menuSheet}
          title={menuMetric.name}
          items={[
            menu.createEditItem(menuMetric),
            ...(viewModel.canReorder ? [reorderItem] : []),
            menu.createArchiveItem(menuMetric),
            menu.createDeleteItem(menuMetric),
          ]}
        />
      )}
      <ReorderSheet
        sheet={reorderSheet}
        title={t('metrics.reorder')}
        items={viewModel.metrics.map(metric => ({
          id: metric.id,
          title: metric.name,
          leading: <MetricBadge metric={metric} size={REORDER_BADGE_SIZE} />,
        }))}
        onReorder={viewModel.reorderMetrics}
      />
      <DeleteMetricSheet sheet={menu.deleteSheet} />
    </>
  );
}
