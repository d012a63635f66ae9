import { Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { maxFontScales, type ColorName, type FontWeight, type TextVariant } from '../theme';
import { alignmentStyles, variantStyles, weightStyles } from './styles/AppText.styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        variantStyles[variant],
        weight && weightStyles[weight],
        align && alignmentStyles[align],
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}
