import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MetricHistory } from '../../../analytics/history';
import { MetricChart } from '../../../components/charts/MetricChart';
import type { ChartOptions } from '../../../models/chartConfig';
import { usePreviewSize } from '../viewmodel/usePreviewSize';

/** Reserved for every type, so that the options below do not move when the type changes. */
const LEGEND_HEIGHT = 24;

function Preview({ history, options }: { history: MetricHistory; options: ChartOptions }) {
  const { t } = useTranslation();
  const { plotHeight, isCollapsed } = usePreviewSize();
  return (
    <View role="group" aria-label={t('chartSettings.preview')}>
      <MetricChart
        isCompact
        history={history}
        options={options}
        isCollapsed={isCollapsed}
        plotHeight={plotHeight}
        minBodyHeight={plotHeight + LEGEND_HEIGHT}
      />
    </View>
  );
}

export const ChartPreview = memo(Preview);
