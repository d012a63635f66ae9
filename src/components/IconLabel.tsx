import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import { Icon } from './Icon';
import { useStyles } from './styles/IconLabel.styles';
import { Typography, type TypographyProps } from './Typography';

/** Short status text after an icon of the same colour. */
export function IconLabel({ icon, color, ...textProps }: TypographyProps & { icon: IconName }) {
  const styles = useStyles();
  const { size } = useTheme();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={size.iconSmall} />
      <Typography
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.text}
        {...textProps}
      />
    </View>
  );
}
