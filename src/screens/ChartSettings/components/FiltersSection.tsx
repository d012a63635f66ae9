import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelperText } from '../../../components/HelperText';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { WeekdaySelector } from '../../../components/WeekdaySelector';
import { MAX_NOTE_LENGTH } from '../../../models/limits';
import { useStyles } from '../styles/ChartForm.styles';
import type { ChartFormProps } from '../viewmodel/useChartForm';
import type { FilterScroll } from '../viewmodel/useFilterScroll';
import { ValueFilter } from './ValueFilter';

export function FiltersSection({ form, scroll }: ChartFormProps & { scroll: FilterScroll }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { draft, errors, measurement, updateDraft } = form;
  const { createLayoutHandler } = scroll;
  return (
    <View onLayout={createLayoutHandler('section')}>
      <Section title={t('chartSettings.filters.title')}>
        {measurement.kind !== 'event' && (
          <View onLayout={createLayoutHandler('bounds')}>
            <ValueFilter form={form} />
          </View>
        )}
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
        <View onLayout={createLayoutHandler('weekdays')} style={styles.weekdays}>
          <WeekdaySelector
            weekdays={draft.weekdays}
            onChange={weekdays => updateDraft({ weekdays })}
          />
          {errors.weekdays !== undefined && <HelperText type="error" text={errors.weekdays} />}
        </View>
      </Section>
    </View>
  );
}
