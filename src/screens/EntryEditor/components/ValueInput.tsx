import { useEffect, useRef } from 'react';
import { Keyboard, Platform, Pressable, TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTheme } from '../../../hooks/useTheme';
import type { ValuePart } from '../../../i18n/valueText';
import type { ColorName } from '../../../theme';
import type { ValueKey } from '../services/entryDraft';
import { LINE_HEIGHT_RATIO, useStyles } from '../styles/ValueInput.styles';
import type { ValueInputs } from '../viewmodel/useValueInputs';

interface ValueInputProps {
  inputs: ValueInputs;
  valueKey: ValueKey;
  part: ValuePart;
  /** Accessibility label. */
  label: string;
  unit?: string;
  placeholder?: string;
  placeholderColor: ColorName;
  fontSize: number;
  isInvalid: boolean;
  isPadVisible: boolean;
}

/**
 * A text input as wide as its text. The number pad replaces its on-screen keyboard and edits the end
 * of the text, so a caret is drawn there in place of the native one.
 */
export function ValueInput({
  inputs,
  valueKey,
  part,
  label,
  unit,
  placeholder = '0',
  placeholderColor,
  fontSize,
  isInvalid,
  isPadVisible,
}: ValueInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const text = inputs.getText(valueKey, part);
  const isActive = inputs.isActive(valueKey, part);
  const isPadTarget = isActive && isPadVisible;
  const isSelected = isPadTarget && inputs.activeInput?.isSelected && text !== '';

  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
    }
  }, [isActive]);

  function activateInput() {
    // Android leaves the note's keyboard open when focus moves to an input that has none.
    if (Platform.OS === 'android' && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    inputs.focusInput(valueKey, part);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.touchTarget}
      onPress={() => inputRef.current?.focus()}
    >
      <View style={[styles.field, isSelected && styles.selected]}>
        {/* This invisible copy of the text gives the input its width. */}
        <AppText
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.text,
            styles.sizingText,
            { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
          ]}
        >
          {text || placeholder}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={unit}
          caretHidden
          allowFontScaling={false}
          autoCorrect={false}
          inputMode="none"
          placeholder={placeholder}
          placeholderTextColor={colors[placeholderColor]}
          // The native selection lets a hardware keyboard or a paste replace the text too.
          selection={isSelected ? { start: 0, end: text.length } : undefined}
          selectionColor={isSelected ? 'transparent' : colors.accent}
          style={[styles.text, styles.input, isInvalid && styles.invalid, { fontSize }]}
          value={text}
          onChangeText={changedText => inputs.changeText(valueKey, part, changedText)}
          onFocus={activateInput}
        />
        {isPadTarget && !isSelected && <View style={styles.caret} />}
      </View>
      {unit !== undefined && (
        <AppText
          aria-hidden
          variant="subheading"
          weight="medium"
          color="textSecondary"
          numberOfLines={1}
          style={styles.unit}
        >
          {unit}
        </AppText>
      )}
    </Pressable>
  );
}
