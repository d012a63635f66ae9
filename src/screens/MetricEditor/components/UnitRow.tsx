import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import type { MetricFormProps } from '../viewmodel/useMetricForm';
import { FormRow } from './FormRow';

interface UnitRowProps extends MetricFormProps {
  field: 'unit' | 'value2Unit';
  /** Accessibility label. */
  label: string;
}

export function UnitRow({ form, field, label }: UnitRowProps) {
  const { t } = useTranslation();
  return (
    <FormRow title={t('metricEditor.unit')}>
      <TextField
        isLabelHidden
        ref={form.registerInput(field)}
        label={label}
        placeholder={t('metricEditor.unitPlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        error={form.errors[field]}
        value={form.draft[field]}
        onChangeText={text => form.updateDraft({ [field]: text })}
      />
    </FormRow>
  );
}
