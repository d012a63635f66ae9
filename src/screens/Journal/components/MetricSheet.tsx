import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MetricBadge } from '../../../components/MetricBadge';
import type { SheetState } from '../../../hooks/useSheet';
import type { Metric } from '../../../models/metric';

interface MetricSheetProps {
  sheet: SheetState;
  title: string;
  metrics: Metric[];
  selectedMetric?: Metric;
  footer: ReactElement;
  onSelect(metric: Metric): void;
}

export function MetricSheet({
  metrics,
  selectedMetric,
  onSelect,
  ...sheetProps
}: MetricSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet isScrollable={false} {...sheetProps}>
      <FlatList
        data={metrics}
        renderItem={({ item: metric }) => (
          <ListRow
            aria-selected={metric === selectedMetric}
            leading={<MetricBadge metric={metric} />}
            title={metric.name}
            subtitle={metric.archived ? t('journal.archived') : undefined}
            trailing={metric === selectedMetric && <Icon name="check" color="primary" />}
            onPress={() => onSelect(metric)}
          />
        )}
      />
    </BottomSheet>
  );
}
