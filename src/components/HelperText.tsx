import { useEffect } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './styles/HelperText.styles';

const APPEARANCES = {
  info: { icon: 'information-outline', color: 'textSecondary' },
  success: { icon: 'check-circle', color: 'success' },
  error: { icon: 'alert-circle-outline', color: 'error' },
} as const;

interface HelperTextProps {
  text: string;
  type?: keyof typeof APPEARANCES;
  style?: StyleProp<ViewStyle>;
}

/** A hint, confirmation or validation error beside a control. */
export function HelperText({ text, type = 'info', style }: HelperTextProps) {
  const styles = useStyles();
  const { size, spacing } = useTheme();
  const fontScale = useFontScale('bodySmall');
  const { icon, color } = APPEARANCES[type];
  const isError = type === 'error';

  useEffect(() => {
    if (isError) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isError, text]);

  return (
    <View style={[styles.row, style]}>
      <View style={{ padding: spacing.xxs * fontScale }}>
        <Icon name={icon} color={color} size={size.iconSmall * fontScale} />
      </View>
      <AppText
        role={isError ? 'alert' : undefined}
        variant="bodySmall"
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}
