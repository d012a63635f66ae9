import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import { AppText, type AppTextProps } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './styles/IconLabel.styles';

/** Short status text after an icon of the same colour. */
export function IconLabel({ icon, color, ...textProps }: AppTextProps & { icon: IconName }) {
  const styles = useStyles();
  const { size } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={size.iconSmall} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}
