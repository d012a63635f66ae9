import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayIndex } from '../../analytics/day';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ReorderSheet } from '../ReorderSheet';
import { CHART_ICONS } from './chartIcons';
import { ChartSettingsButton } from './ChartSettingsButton';
import { HiddenChartsSheet } from './HiddenChartsSheet';
import { useMetricCharts } from './hooks/useMetricCharts';
import { MetricChart } from './MetricChart';
import { useStyles } from './styles/MetricChartList.styles';

interface MetricChartListProps {
  metricId: string;
  /** Called when a day of a heatmap is tapped. */
  onOpenDay(day: DayIndex): void;
}

function ChartList({ metricId, onOpenDay }: MetricChartListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const hiddenSheet = useSheet();
  const reorderSheet = useSheet();
  const { history, visibleItems, hiddenItems, openSettings, showChart, reorderVisibleCharts } =
    useMetricCharts(metricId);
  if (!history) {
    return null;
  }

  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <View>
      <View style={styles.list}>
        {visibleItems.map(({ chart, title }) => (
          <MetricChart
            key={chart.id}
            history={history}
            options={chart}
            onOpenDay={onOpenDay}
            action={<ChartSettingsButton title={title} onPress={() => openSettings(chart.id)} />}
          />
        ))}
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            icon="plus"
            label={t('charts.list.add')}
            onPress={() => openSettings()}
          />
          {hiddenItems.length > 0 && (
            <Button
              {...buttonProps}
              icon="eye-off-outline"
              label={t('charts.list.hiddenCount', { count: hiddenItems.length })}
              onPress={() => hiddenSheet.open()}
            />
          )}
          {visibleItems.length > 1 && (
            <Button
              {...buttonProps}
              icon="swap-vertical"
              label={t('charts.list.reorder')}
              onPress={() => reorderSheet.open()}
            />
          )}
        </View>
      </View>
      <HiddenChartsSheet
        sheet={hiddenSheet}
        items={hiddenItems}
        onShow={showChart}
        onOpenSettings={openSettings}
      />
      <ReorderSheet
        sheet={reorderSheet}
        title={t('charts.list.reorder')}
        items={visibleItems.map(({ chart, title, typeName }) => ({
          id: chart.id,
          title: typeName,
          subtitle: title,
          leading: <Icon name={CHART_ICONS[chart.type]} />,
        }))}
        onReorder={reorderVisibleCharts}
      />
    </View>
  );
}

/** A metric's visible charts, followed by the buttons that add, show and reorder charts. */
export const MetricChartList = memo(ChartList);
