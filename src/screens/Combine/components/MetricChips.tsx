import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../hooks/useTheme';
import { MAX_COMBINED_METRIC_COUNT } from '../../../models/limits';
import type { Metric } from '../../../models/metric';
import { assignSeriesColours } from '../services/seriesColours';
import { useStyles } from '../styles/MetricChips.styles';

interface MetricChipsProps {
  metrics: Metric[];
  onRemove(metric: Metric): void;
  onAdd(): void;
}

export function MetricChips({ metrics, onRemove, onAdd }: MetricChipsProps) {
  const styles = useStyles();
  const { size } = useTheme();
  const { t } = useTranslation();
  const colours = assignSeriesColours(metrics);
  return (
    <View style={styles.row}>
      {metrics.map((metric, index) => (
        <Chip
          key={metric.id}
          label={metric.name}
          aria-label={t('combine.removeMetric', { name: metric.name })}
          leading={<View style={[styles.dot, { backgroundColor: colours[index] }]} />}
          trailing={<Icon name="close" size={size.iconSmall} />}
          onPress={() => onRemove(metric)}
        />
      ))}
      {metrics.length < MAX_COMBINED_METRIC_COUNT && (
        <Chip
          label={t('combine.addMetric')}
          leading={<Icon name="plus" color="primary" size={size.iconSmall} />}
          style={styles.addChip}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
