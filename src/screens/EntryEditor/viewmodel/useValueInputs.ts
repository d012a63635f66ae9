import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  formatValueText,
  invertSign,
  type ValuePart,
  type ValueText,
} from '../../../i18n/valueText';
import type { Metric, MetricKind } from '../../../models/metric';
import type { DurationMode, ValueKey } from '../services/entryDraft';
import { applyPadKey, requiresNumberPad, type PadKey } from '../services/numberPad';
import type { EntryForm } from './useEntryForm';

/** The input that the number pad edits. */
interface ActiveInput {
  valueKey: ValueKey;
  part: ValuePart;
  /** True until the first edit: the next digit replaces the text. */
  isSelected: boolean;
}

function getFirstInput(valueKey: ValueKey, kind?: MetricKind): ActiveInput | undefined {
  if (!requiresNumberPad(kind)) {
    return undefined;
  }
  return { valueKey, part: kind === 'number' ? 'number' : 'minutes', isSelected: true };
}

export function useValueInputs(form: EntryForm, { kind, value2Kind }: Metric) {
  const { draft, durationMode } = form;
  const formatter = useFormatter();
  const { haptics } = useDeviceServices();
  const [activeInput, setActiveInput] = useState(
    durationMode === 'range' || durationMode === 'timer'
      ? undefined
      : getFirstInput('value1', kind),
  );

  function setValueText(valueKey: ValueKey, text: ValueText) {
    form.updateDraft(valueKey === 'value1' ? { value1: text, range: undefined } : { value2: text });
  }

  function changeText(valueKey: ValueKey, part: ValuePart, text: string) {
    setValueText(valueKey, { ...draft[valueKey], [part]: text });
    setActiveInput({ valueKey, part, isSelected: false });
  }

  function isActive(valueKey: ValueKey, part: ValuePart): boolean {
    return activeInput?.valueKey === valueKey && activeInput.part === part;
  }

  return {
    activeInput,
    isActive,
    changeText,
    getText: (valueKey: ValueKey, part: ValuePart) => draft[valueKey][part],

    focusInput(valueKey: ValueKey, part: ValuePart) {
      if (valueKey === 'value1' && durationMode === 'range') {
        form.setDurationMode('length');
      }
      if (!isActive(valueKey, part)) {
        setActiveInput({ valueKey, part, isSelected: true });
      }
    },

    focusValue2: () => setActiveInput(getFirstInput('value2', value2Kind)),

    pressPadKey(key: PadKey) {
      if (activeInput) {
        const { valueKey, part, isSelected } = activeInput;
        const text = isSelected && key !== 'backspace' ? '' : draft[valueKey][part];
        haptics.playFeedback('selection');
        changeText(valueKey, part, applyPadKey(text, key, formatter.locale.decimalSeparator));
      }
    },

    toggleValueSign(valueKey: ValueKey) {
      changeText(valueKey, 'number', invertSign(draft[valueKey].number));
    },

    /** Sets a complete value. After value 1, the number pad moves on to value 2. */
    selectValue(valueKey: ValueKey, value: number | undefined) {
      const isValue1 = valueKey === 'value1';
      haptics.playFeedback('selection');
      setValueText(valueKey, formatValueText(value, isValue1 ? kind : value2Kind, formatter));
      if (isValue1) {
        setActiveInput(getFirstInput('value2', value2Kind) ?? getFirstInput('value1', kind));
      }
    },

    selectDurationMode(mode: DurationMode) {
      const part = draft.value1.hours === '' ? 'minutes' : 'hours';
      // Timer mode unmounts the note, which would then report no blur.
      Keyboard.dismiss();
      form.setDurationMode(mode);
      setActiveInput(
        mode === 'length' ? { valueKey: 'value1', part, isSelected: true } : undefined,
      );
    },
  };
}

export type ValueInputs = ReturnType<typeof useValueInputs>;
