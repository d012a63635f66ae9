import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { HelperText } from '../../../components/HelperText';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { MetricBadge } from '../../../components/MetricBadge';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { MAX_NAME_LENGTH } from '../../../models/limits';
import { countCodePoints } from '../../../utils/countCodePoints';
import type { MetricFormProps } from '../viewmodel/useMetricForm';

export function NameSection({ form }: MetricFormProps) {
  const { t } = useTranslation();
  const preset = form.suggestedPreset;
  return (
    <Section title={t('metricEditor.name')}>
      <TextField
        isLabelHidden
        ref={form.registerInput('name')}
        label={t('metricEditor.name')}
        placeholder={t('metricEditor.namePlaceholder')}
        autoFocus={form.draft.name === ''}
        returnKeyType="done"
        suffix={`${countCodePoints(form.fields.name)}/${MAX_NAME_LENGTH}`}
        error={form.errors.name}
        value={form.draft.name}
        onChangeText={name => form.updateDraft({ name })}
      />
      {form.hasDuplicateName && <HelperText text={t('metricEditor.duplicateName')} />}
      {preset && (
        <ListGroup>
          <ListRow
            hasChevron
            leading={<MetricBadge metric={preset} />}
            title={t('metricEditor.preset.apply', { name: preset.name })}
            subtitle={t('metricEditor.preset.hint')}
            onPress={() => {
              Keyboard.dismiss();
              form.applyPreset(preset.id);
            }}
          />
        </ListGroup>
      )}
    </Section>
  );
}
