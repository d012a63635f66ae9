import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HelperText } from '../../components/HelperText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MetricBadge } from '../../components/MetricBadge';
import { Screen } from '../../components/Screen';
import { useStyles } from './styles/ArchivedMetricsScreen.styles';
import { useArchivedMetricsViewModel } from './viewmodel/useArchivedMetricsViewModel';

export function ArchivedMetricsScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { metrics, getEntryCountLabel, openDetail, restoreMetric } = useArchivedMetricsViewModel();
  return (
    <Screen type="stack" title={t('metricList.archived.title')}>
      {metrics.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t('metricList.archived.emptyTitle')}
          message={t('metricList.archived.emptyMessage')}
        />
      ) : (
        <>
          <ListGroup>
            {metrics.map(metric => (
              <View key={metric.id} style={styles.row}>
                <View style={styles.metric}>
                  <ListRow
                    leading={<MetricBadge metric={metric} />}
                    title={metric.name}
                    subtitle={getEntryCountLabel(metric)}
                    onPress={() => openDetail(metric)}
                  />
                </View>
                <Button
                  isCompact
                  variant="text"
                  label={t('metrics.restore')}
                  aria-label={t('metricList.archived.restoreLabel', { name: metric.name })}
                  onPress={() => restoreMetric(metric)}
                />
              </View>
            ))}
          </ListGroup>
          <HelperText text={t('metricList.archived.hint')} />
        </>
      )}
    </Screen>
  );
}
