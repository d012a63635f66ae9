import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './styles/Section.styles';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}
