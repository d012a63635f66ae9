import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { HelperText } from '../HelperText';
import { IconBadge } from '../IconBadge';
import { useStyles } from './styles/ServerActionSheet.styles';

const ICONS = { success: 'check', error: 'alert-circle-outline' } as const;

interface ActionOutcomeProps {
  type: keyof typeof ICONS;
  message: string;
  notes?: string[];
}

export function ActionOutcome({ type, message, notes = [] }: ActionOutcomeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.content}>
      <View style={styles.row}>
        <IconBadge icon={ICONS[type]} tint={colors[type]} />
        <AppText weight={type === 'success' ? 'medium' : 'regular'} style={styles.text}>
          {message}
        </AppText>
      </View>
      {notes.map(note => (
        <HelperText key={note} text={note} />
      ))}
    </View>
  );
}
