import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useFontScale } from '../../../hooks/useFontScale';
import { MIN_CONTROL_WIDTH, useStyles } from '../styles/FormRow.styles';

interface FormRowProps {
  /** Visible only: the control carries its own accessibility label. */
  title: string;
  children: ReactNode;
}

/** A ListGroup row whose control wraps below its title when the two do not fit on one line. */
export function FormRow({ title, children }: FormRowProps) {
  const styles = useStyles();
  const flexBasis = MIN_CONTROL_WIDTH * useFontScale('control');
  return (
    <View style={styles.row}>
      <AppText aria-hidden weight="medium" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.control, { flexBasis }]}>{children}</View>
    </View>
  );
}
