import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles/Section.styles';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Typography role="heading" variant="label" color="textSecondary">
        {title}
      </Typography>
      {children}
    </View>
  );
}
