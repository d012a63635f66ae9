import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/RowFrame.styles';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a card, because a virtualized list cannot wrap its rows in a ListGroup. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}
