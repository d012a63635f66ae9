import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './styles/Chip.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When defined, the default role is radio. */
  isSelected?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  isSelected,
  leading,
  trailing,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected, style]}>
        {leading}
        <AppText
          variant="bodySmall"
          weight="medium"
          color={isSelected ? 'primary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailing}
      </View>
    </Touchable>
  );
}
