import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { AGGREGATES } from '../../../models/metric';
import type { MetricFormProps } from '../viewmodel/useMetricForm';
import { FormRow } from './FormRow';

export function AggregateRow({ form }: MetricFormProps) {
  const { t } = useTranslation();
  return (
    <FormRow title={t('metricEditor.aggregate.title')}>
      <SegmentedControl
        label={t('metricEditor.aggregate.title')}
        options={AGGREGATES.map(value => ({ value, label: t(`metricEditor.aggregate.${value}`) }))}
        value={form.fields.aggregate}
        onChange={aggregate => form.updateDraft({ aggregate })}
      />
    </FormRow>
  );
}
