import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useStyles } from './styles/EmptyPlot.styles';

interface EmptyPlotProps {
  /** Default: "No entries in this range". */
  message?: string;
  /** What to do next. */
  hint?: string;
}

export function EmptyPlot({ message, hint }: EmptyPlotProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Icon name="chart-box-outline" color="textOnVariant" />
      <AppText variant="control" align="center">
        {message ?? t('charts.empty.noEntries.message')}
      </AppText>
      <AppText variant="controlSmall" weight="regular" color="textOnVariant" align="center">
        {hint ?? t('charts.empty.noEntries.hint')}
      </AppText>
    </View>
  );
}
