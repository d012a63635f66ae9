import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { MetricBadge } from '../../../components/MetricBadge';
import { useFormatter } from '../../../hooks/useFormatter';
import type { SheetContent } from '../../../repositories/export/sheetContent';
import { CheckboxRow } from './CheckboxRow';

interface MetricRowProps {
  sheet: SheetContent;
  isSelected: boolean;
  onToggle(metricId: string): void;
}

function MetricRow({ sheet: { metric, entries }, isSelected, onToggle }: MetricRowProps) {
  const { t } = useTranslation();
  const entryCount = useFormatter().formatEntryCount(entries.length);
  return (
    <CheckboxRow
      title={metric.name}
      subtitle={metric.archived ? t('exportScreen.archivedEntryCount', { entryCount }) : entryCount}
      leading={<MetricBadge metric={metric} />}
      checked={isSelected}
      onPress={() => onToggle(metric.id)}
    />
  );
}

const MemoizedMetricRow = memo(MetricRow);

interface MetricChecklistProps {
  sheets: SheetContent[];
  selectedSheets: SheetContent[];
  onToggleMetric(metricId: string): void;
  onToggleAll(): void;
}

export function MetricChecklist({
  sheets,
  selectedSheets,
  onToggleMetric,
  onToggleAll,
}: MetricChecklistProps) {
  const { t } = useTranslation();
  const isAnySelected = selectedSheets.length > 0;
  const isPartlySelected = isAnySelected && selectedSheets.length < sheets.length;
  return (
    <ListGroup>
      <CheckboxRow
        title={t('exportScreen.allMetrics')}
        checked={isPartlySelected ? 'mixed' : isAnySelected}
        onPress={onToggleAll}
      />
      {sheets.map(sheet => (
        <MemoizedMetricRow
          key={sheet.metric.id}
          sheet={sheet}
          isSelected={selectedSheets.includes(sheet)}
          onToggle={onToggleMetric}
        />
      ))}
    </ListGroup>
  );
}
