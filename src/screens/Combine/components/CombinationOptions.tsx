import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SERIES_CHART_TYPES } from '../../../analytics/combined/combinedOptions';
import { Button } from '../../../components/Button';
import { RangeSelector } from '../../../components/RangeSelector';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { PERIODS } from '../../../models/metric';
import type { Combination } from '../services/combination';
import { useStyles } from '../styles/CombinationOptions.styles';

interface CombinationOptionsProps {
  combination: Combination;
  onChange(changes: Partial<Combination>): void;
}

export function CombinationOptions({ combination, onChange }: CombinationOptionsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { operation } = combination;
  const [firstMetricId, ...otherMetricIds] = combination.metricIds;
  return (
    <View style={styles.options}>
      <RangeSelector range={combination.range} onChange={range => onChange({ range })} />
      {operation !== 'paramValue' && (
        <View style={styles.row}>
          <SegmentedControl
            label={t('combine.options.grouping')}
            options={PERIODS.map(value => ({ value, label: t(`common.period.${value}`) }))}
            value={combination.grouping}
            onChange={grouping => onChange({ grouping })}
            style={styles.grouping}
          />
          <SegmentedControl
            label={t('combine.options.type')}
            options={SERIES_CHART_TYPES.map(value => ({ value, label: t(`charts.type.${value}`) }))}
            value={combination.type}
            onChange={type => onChange({ type })}
            style={styles.type}
          />
        </View>
      )}
      {(operation === 'paramValue' || operation === 'difference') && (
        <Button
          isCompact
          variant="text"
          icon="swap-horizontal"
          label={t(`combine.options.reorder.${operation}`)}
          onPress={() => onChange({ metricIds: [...otherMetricIds, firstMetricId] })}
        />
      )}
    </View>
  );
}
