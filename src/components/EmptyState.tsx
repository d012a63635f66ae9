import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { BADGE_SIZE, useStyles } from './styles/EmptyState.styles';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconBadge icon={icon} tint={colors.accent} size={BADGE_SIZE} />}
      <View style={styles.column}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </View>
  );
}
