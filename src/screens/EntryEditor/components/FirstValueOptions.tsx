import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from '../styles/FirstValueOptions.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import { ValueTiles } from './ValueTiles';

/** A longer unit is omitted from the chips, so that they fit on one line. */
const MAX_CHIP_UNIT_LENGTH = 3;

/** Sets value 1 with one press: the possible values of its kind, or the recent ones. */
export function FirstValueOptions({ viewModel }: EntryEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatValue } = useFormatter();
  const { metric, form, inputs, recentValues } = viewModel;
  if (metric.kind === 'rating' || metric.kind === 'boolean') {
    return (
      <ValueTiles
        kind={metric.kind}
        label={metric.name}
        value={form.fields.value1}
        onChange={value => inputs.selectValue('value1', value)}
      />
    );
  }
  if (metric.kind === 'event' || recentValues.length === 0) {
    return null;
  }
  const { kind, unit = '' } = metric;
  const chipUnit = unit.length <= MAX_CHIP_UNIT_LENGTH ? unit : undefined;
  return (
    <View role="radiogroup" aria-label={t('entryEditor.recentValues')} style={styles.chips}>
      {recentValues.map(value => (
        <Chip
          key={value}
          label={formatValue(value, { kind, unit: chipUnit })}
          isSelected={value === form.fields.value1}
          onPress={() => inputs.selectValue('value1', value)}
        />
      ))}
    </View>
  );
}
