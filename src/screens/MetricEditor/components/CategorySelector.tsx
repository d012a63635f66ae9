import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { useStyles } from '../styles/CategorySelector.styles';
import type { MetricFormProps } from '../viewmodel/useMetricForm';

export function CategorySelector({ form }: MetricFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size } = useTheme();
  const { formatCategory } = useFormatter();
  const { draft, updateDraft } = form;
  const isCustom = draft.category === undefined;
  return (
    <Section title={t('metricEditor.category.title')}>
      <View role="radiogroup" aria-label={t('metricEditor.category.title')} style={styles.chips}>
        {form.categories.map(category => (
          <Chip
            key={category}
            label={formatCategory(category)}
            isSelected={category === draft.category}
            onPress={() => updateDraft({ category })}
          />
        ))}
        <Chip
          label={t('metricEditor.category.custom')}
          leading={<Icon name="plus" color="primary" size={size.iconSmall} />}
          isSelected={isCustom}
          onPress={() => updateDraft({ category: undefined })}
        />
      </View>
      {isCustom && (
        <TextField
          autoFocus
          isLabelHidden
          ref={form.registerInput('category')}
          label={t('metricEditor.category.customName')}
          returnKeyType="done"
          error={form.errors.category}
          value={draft.customCategory}
          onChangeText={customCategory => updateDraft({ customCategory })}
        />
      )}
    </Section>
  );
}
