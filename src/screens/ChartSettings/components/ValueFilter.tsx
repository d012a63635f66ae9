import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TextField } from '../../../components/TextField';
import { EMPTY_BOUNDS, FILTER_BOUNDS } from '../services/chartDraft';
import { useStyles } from '../styles/ChartForm.styles';
import type { ChartFormProps } from '../viewmodel/useChartForm';

// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const ANSWERS = ['all', 'yes', 'no'] as const;
const BOUNDS_BY_ANSWER = {
  all: EMPTY_BOUNDS,
  yes: { min: '1', max: '' },
  no: { min: '', max: '0' },
};

/** The minimum and maximum of an entry's value, in the form that suits its kind. */
export function ValueFilter({ form }: ChartFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bounds, errors, updateBounds } = form;
  const { kind, unit } = form.measurement;
  if (kind === 'boolean') {
    return (
      <SegmentedControl
        label={t('chartSettings.filters.answer')}
        options={ANSWERS.map(answer => ({ value: answer, label: t(`common.${answer}`) }))}
        value={ANSWERS.find(answer => isEqual(BOUNDS_BY_ANSWER[answer], bounds))}
        onChange={answer => updateBounds(BOUNDS_BY_ANSWER[answer])}
      />
    );
  }
  return (
    <View style={styles.bounds}>
      {FILTER_BOUNDS.map(bound => (
        <TextField
          key={bound}
          label={t(`chartSettings.filters.${bound}`)}
          placeholder={t('chartSettings.filters.anyValue')}
          suffix={kind === 'duration' ? t('chartSettings.filters.minutes') : unit}
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="done"
          autoCorrect={false}
          value={bounds[bound]}
          error={errors[bound]}
          onChangeText={text => updateBounds({ [bound]: text })}
          style={styles.bound}
        />
      ))}
    </View>
  );
}
