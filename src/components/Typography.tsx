import { Text, type TextProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { maxFontScales, type ColorName, type FontWeight, type TextVariant } from '../theme';
import { alignmentStyles, variantStyles, weightStyles } from './styles/Typography.styles';

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TypographyProps) {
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
