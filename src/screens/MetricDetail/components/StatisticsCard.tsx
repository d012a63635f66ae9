import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { MetricHistory } from '../../../analytics/history';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RangeSelector } from '../../../components/RangeSelector';
import { Section } from '../../../components/Section';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { useStyles } from '../styles/StatisticsCard.styles';
import { useStatisticsViewModel } from '../viewmodel/useStatisticsViewModel';
import { StatisticGrid } from './StatisticGrid';
import { StatisticSheet } from './StatisticSheet';

export function StatisticsCard({ history }: { history: MetricHistory }) {
  const styles = useStyles();
  const viewModel = useStatisticsViewModel(history);
  const { mainItems, value2Items, explanationSheet } = viewModel;
  return (
    <Card style={styles.card}>
      <View>
        <RangeSelector range={viewModel.range} onChange={viewModel.setRange} />
        <View style={styles.captions}>
          <AppText variant="caption" color="textSecondary">
            {viewModel.daySpanText}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {viewModel.entryCountText}
          </AppText>
        </View>
      </View>
      <StatisticGrid items={mainItems} onSelect={explanationSheet.open} />
      {value2Items && (
        <>
          <Divider bold />
          <Section title={formatValue2Name(history.metric)}>
            <StatisticGrid items={value2Items} onSelect={explanationSheet.open} />
          </Section>
        </>
      )}
      <StatisticSheet sheet={explanationSheet} />
    </Card>
  );
}
