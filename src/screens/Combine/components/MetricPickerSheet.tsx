import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { HelperText } from '../../../components/HelperText';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { MetricBadge } from '../../../components/MetricBadge';
import type { SheetState } from '../../../hooks/useSheet';
import { MAX_COMBINED_METRIC_COUNT } from '../../../models/limits';
import type { Metric } from '../../../models/metric';

interface MetricPickerSheetProps {
  sheet: SheetState;
  metrics: Metric[];
  selectedIds: string[];
  onToggle(metric: Metric): void;
}

export function MetricPickerSheet({
  sheet,
  metrics,
  selectedIds,
  onToggle,
}: MetricPickerSheetProps) {
  const { t } = useTranslation();
  const isFull = selectedIds.length >= MAX_COMBINED_METRIC_COUNT;

  function renderRow(metric: Metric) {
    const isSelected = selectedIds.includes(metric.id);
    return (
      <ListRow
        role="checkbox"
        aria-label={metric.name}
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        leading={<MetricBadge metric={metric} />}
        title={metric.name}
        subtitle={compact([t(`common.kind.${metric.kind}`), metric.unit]).join(' · ')}
        trailing={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() => onToggle(metric)}
      />
    );
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('combine.picker.title')}
      isScrollable={false}
      footer={
        <>
          {isFull && <HelperText text={t('combine.picker.full')} />}
          <Button label={t('common.done')} onPress={sheet.close} />
        </>
      }
    >
      <FlatList data={metrics} renderItem={({ item }) => renderRow(item)} />
    </BottomSheet>
  );
}
