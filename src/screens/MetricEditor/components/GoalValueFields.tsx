import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelperText } from '../../../components/HelperText';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useFormatter } from '../../../hooks/useFormatter';
import { DURATION_PARTS, invertSign } from '../../../i18n/valueText';
import { useStyles } from '../styles/GoalSection.styles';
import type { MetricFormProps } from '../viewmodel/useMetricForm';

export function GoalNumberField({ form }: MetricFormProps) {
  const { t } = useTranslation();
  const { formatAmountParts } = useFormatter();
  const { kind, unit, goalValue = 0 } = form.fields;
  const { text } = form.goalDraft;
  const changeText = (number: string) => form.updateGoal({ text: { ...text, number } });
  return (
    <TextField
      isLabelHidden
      selectTextOnFocus
      ref={form.registerInput('goalValue')}
      label={t('metricEditor.goal.value')}
      inputMode={kind === 'number' || kind === 'rating' ? 'decimal' : 'numeric'}
      suffix={formatAmountParts(goalValue, form.fields).unit ?? unit}
      error={form.errors.goalValue}
      value={text.number}
      onChangeText={changeText}
      trailing={
        // The decimal keyboard has no minus key.
        kind === 'number' && (
          <IconButton
            icon="plus-minus-variant"
            color="textSecondary"
            label={t('entryEditor.invertSign')}
            onPress={() => changeText(invertSign(text.number))}
          />
        )
      }
    />
  );
}

export function GoalDurationFields({ form }: MetricFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text } = form.goalDraft;
  const error = form.errors.goalValue;
  return (
    <>
      <View style={styles.durationFields}>
        {DURATION_PARTS.map(part => (
          <TextField
            key={part}
            isLabelHidden
            selectTextOnFocus
            ref={part === 'hours' ? form.registerInput('goalValue') : undefined}
            label={t(`metricEditor.goal.part.${part}`)}
            placeholder="0"
            inputMode="decimal"
            suffix={t(`entryEditor.partUnit.${part}`)}
            style={styles[part]}
            value={text[part]}
            onChangeText={partText => form.updateGoal({ text: { ...text, [part]: partText } })}
          />
        ))}
      </View>
      {error !== undefined && <HelperText type="error" text={error} />}
    </>
  );
}
