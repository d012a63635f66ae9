import { useTranslation } from 'react-i18next';
import { HelperText } from '../../../components/HelperText';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { WeekdaySelector } from '../../../components/WeekdaySelector';
import { MAX_NOTE_LENGTH } from '../../../models/limits';
import type { ChartFormProps } from '../viewmodel/useChartForm';
import { ValueFilter } from './ValueFilter';

export function FiltersSection({ form }: ChartFormProps) {
  const { t } = useTranslation();
  const { draft, errors, updateDraft } = form;
  return (
    <Section title={t('chartSettings.filters.title')}>
      <ValueFilter form={form} />
      <TextField
        icon="text-search"
        label={t('chartSettings.filters.note')}
        placeholder={t('chartSettings.filters.anyNote')}
        autoCapitalize="none"
        returnKeyType="done"
        maxLength={MAX_NOTE_LENGTH}
        value={draft.noteContains}
        onChangeText={noteContains => updateDraft({ noteContains })}
      />
      <WeekdaySelector weekdays={draft.weekdays} onChange={weekdays => updateDraft({ weekdays })} />
      {errors.weekdays !== undefined && <HelperText type="error" text={errors.weekdays} />}
    </Section>
  );
}
