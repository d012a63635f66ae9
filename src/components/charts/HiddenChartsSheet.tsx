import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sheet } from '../../hooks/useSheet';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { CHART_ICONS } from './chartIcons';
import { ChartSettingsButton } from './ChartSettingsButton';
import type { ChartItem } from './hooks/useMetricCharts';
import { useStyles } from './styles/MetricChartList.styles';

interface HiddenChartsSheetProps {
  sheet: Sheet;
  items: ChartItem[];
  onShow(chartId: string): void;
  onOpenSettings(chartId: string): void;
}

export function HiddenChartsSheet({
  sheet,
  items,
  onShow,
  onOpenSettings,
}: HiddenChartsSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  function showChart(chartId: string) {
    if (items.length > 1) {
      onShow(chartId);
    } else {
      // The last row stays until the sheet has closed, so the sheet is never empty.
      sheet.closeAndRun(() => onShow(chartId));
    }
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('charts.list.hiddenTitle')}
      footer={<Button label={t('common.done')} onPress={sheet.close} />}
    >
      <ListGroup>
        {items.map(({ chart, title, typeName }) => (
          <ListRow
            key={chart.id}
            icon={CHART_ICONS[chart.type]}
            title={typeName}
            subtitle={title}
            trailing={
              <View style={styles.rowButtons}>
                <ChartSettingsButton
                  title={title}
                  onPress={() => sheet.closeAndRun(() => onOpenSettings(chart.id))}
                />
                <IconButton
                  isFilled
                  icon="eye-outline"
                  label={t('charts.list.show', { title })}
                  onPress={() => showChart(chart.id)}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
