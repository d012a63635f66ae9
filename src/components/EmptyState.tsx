import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import { IconBadge } from './IconBadge';
import { BADGE_SIZE, useStyles } from './styles/EmptyState.styles';
import { Typography } from './Typography';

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
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </View>
  );
}
