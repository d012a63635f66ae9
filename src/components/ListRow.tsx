import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import type { IconName } from '../models/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './styles/ListRow.styles';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const enabledColor = isDestructive ? 'error' : undefined;
  const color = disabled ? 'textSecondary' : enabledColor;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText weight="medium" color={color}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && !disabled && <Icon name="chevron-right" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      isDimmed={false}
      style={styles.row}
      disabled={disabled}
      onPress={() => onPress()}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
