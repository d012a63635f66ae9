import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useFocusedField } from '../hooks/useFocusedField';
import { useFontScale } from '../hooks/useFontScale';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import { maxFontScales, textVariants } from '../theme';
import { AppText } from './AppText';
import { HelperText } from './HelperText';
import { Icon } from './Icon';
import { useStyles } from './styles/TextField.styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Makes label the default placeholder instead of a caption above the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A unit or character count at the end of the field. */
  suffix?: string;
  trailing?: ReactNode;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  suffix,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useFocusedField(isFocused);
  const lineHeight = textVariants.body.lineHeight * useFontScale('body');
  return (
    <View ref={containerRef} style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="bodySmall" weight="medium" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          inputProps.multiline && styles.multilineField,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && (
          <View
            style={[
              styles.icon,
              { height: lineHeight },
              inputProps.multiline && styles.multilineIcon,
            ]}
          >
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={maxFontScales.body}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <AppText
            variant="control"
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={[styles.suffix, inputProps.multiline && styles.multilineSuffix]}
          >
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
      {error !== undefined && <HelperText type="error" text={error} />}
    </View>
  );
}
