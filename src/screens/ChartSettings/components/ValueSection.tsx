import { useTranslation } from 'react-i18next';
import { hasSelectableValueField } from '../../../analytics/charts/availability';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import type { ValueField } from '../../../models/measurement';
import type { ChartFormProps } from '../viewmodel/useChartForm';

export function ValueSection({ form }: ChartFormProps) {
  const { t } = useTranslation();
  const { metric, options } = form;
  if (!hasSelectableValueField(metric, options.type)) {
    return null;
  }
  return (
    <Section title={t('chartSettings.value')}>
      <SegmentedControl<ValueField>
        label={t('chartSettings.value')}
        options={[
          { value: 1, label: metric.name },
          { value: 2, label: formatValue2Name(metric) },
        ]}
        value={options.valueField}
        onChange={form.selectValueField}
      />
    </Section>
  );
}
