import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { DURATION_PARTS, type ValuePart } from '../../../i18n/valueText';
import { getMeasurement } from '../../../models/measurement';
import type { ValueKey } from '../services/entryDraft';
import {
  DIGIT_WIDTH_RATIO,
  MIN_FONT_SIZE,
  UNIT_WIDTH,
  useStyles,
} from '../styles/ValueInputGroup.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import { ValueInput } from './ValueInput';

interface InputDescription {
  part: ValuePart;
  label: string;
  unit?: string;
  placeholder?: string;
}

interface ValueInputGroupProps extends EntryEditorProps {
  valueKey: ValueKey;
  maxFontSize: number;
  style: StyleProp<ViewStyle>;
}

/** The inputs of a number, rating or duration. The font shrinks to fit long text. */
export function ValueInputGroup({ viewModel, valueKey, maxFontSize, style }: ValueInputGroupProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmountParts } = useFormatter();
  const [width, setWidth] = useState(Infinity);
  const { metric, form, inputs } = viewModel;
  const isValue1 = valueKey === 'value1';
  const measurement = getMeasurement(metric, isValue1 ? 1 : 2);
  const name = isValue1 ? t('entryEditor.value') : formatValue2Name(metric);
  const showsRange = isValue1 && form.durationMode === 'range';
  const isInvalid = form.errors[valueKey] !== undefined;
  const textColor = isInvalid ? 'error' : 'text';

  function describeInputs(): InputDescription[] {
    if (measurement.kind !== 'duration') {
      const { unit = measurement.unit } = formatAmountParts(0, measurement);
      const placeholder = measurement.kind === 'rating' ? '–' : undefined;
      return [{ part: 'number', label: name, unit, placeholder }];
    }
    const hidesSeconds = showsRange && form.draft.value1.seconds === '';
    return DURATION_PARTS.filter(part => !(hidesSeconds && part === 'seconds')).map(part => {
      const detail = t(`entryEditor.partLabel.${part}`);
      const label = isValue1 ? detail : t('entryEditor.qualifiedLabel', { name, detail });
      return { part, label, unit: t(`entryEditor.partUnit.${part}`) };
    });
  }

  const descriptions = describeInputs();
  const characterCount = sumBy(
    descriptions,
    ({ part }) => inputs.getText(valueKey, part).length || 1,
  );
  const textWidth = width - descriptions.length * UNIT_WIDTH;
  const fittedFontSize = Math.floor(textWidth / (characterCount * DIGIT_WIDTH_RATIO));
  return (
    <View
      style={[styles.group, style]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {descriptions.map(description => (
        <ValueInput
          key={description.part}
          inputs={inputs}
          valueKey={valueKey}
          fontSize={clamp(fittedFontSize, MIN_FONT_SIZE, maxFontSize)}
          // In a range, an empty part is a computed 0.
          placeholderColor={showsRange ? textColor : 'textSecondary'}
          isInvalid={isInvalid}
          isPadVisible={viewModel.isPadVisible}
          {...description}
        />
      ))}
    </View>
  );
}
