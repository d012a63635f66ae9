import isEmpty from 'lodash/isEmpty';
import upperFirst from 'lodash/upperFirst';
import { isFrequencyType } from '../../../analytics/charts/availability';
import { getQuantity } from '../../../analytics/charts/quantity';
import { i18n } from '../../../i18n/i18n';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { getMeasurement } from '../../../models/measurement';
import type { ChartContext } from './chartContext';

type TitleContext = Omit<ChartContext, 'calendar'>;

function getMeasure({ metric, options }: TitleContext) {
  if (isFrequencyType(options.type)) {
    return 'entries';
  }
  if (options.accumulate) {
    return options.difference ? 'runningChange' : 'runningTotal';
  }
  if (options.difference) {
    return 'change';
  }
  const quantity = getQuantity(getMeasurement(metric, options.valueField), options);
  return quantity.type === 'occurrences' ? 'count' : options.aggregate;
}

/** Returns lower-case text such as "total". */
export function formatMeasure(context: TitleContext): string {
  return i18n.t(`charts.measure.${getMeasure(context)}`);
}

/** Returns lower-case text such as "daily total". */
export function formatSeriesName(context: TitleContext): string {
  const { grouping, accumulate, difference } = context.options;
  return grouping === 'none' && !accumulate && !difference
    ? i18n.t('charts.series.entryValue')
    : i18n.t(`charts.series.${grouping}`, { measure: formatMeasure(context) });
}

function formatSubject(context: TitleContext): string {
  const { metric, options } = context;
  switch (options.type) {
    case 'histogram':
    case 'heatmap':
      return i18n.t(`charts.type.${options.type}`);
    case 'paramValue':
      return i18n.t('charts.title.scatter', { x: metric.name, y: formatValue2Name(metric) });
    case 'pie':
      return options.grouping === 'none'
        ? i18n.t('charts.title.entryShare')
        : i18n.t('charts.title.groupShare', {
            group: i18n.t(`charts.groupUnit.${options.grouping}_one`),
          });
    default:
      return upperFirst(formatSeriesName(context));
  }
}

/** Returns text such as "Diastolic · Daily average · 30 days · Filtered". */
export function formatChartTitle(context: TitleContext): string {
  const { metric, options, formatter } = context;
  return [
    options.valueField === 2 && formatValue2Name(metric),
    formatSubject(context),
    formatter.formatRange(options.range),
    !isEmpty(options.filters) && i18n.t('charts.title.filtered'),
  ]
    .filter(Boolean)
    .join(' · ');
}
