import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  findAggregateRestriction,
  hasSelectableGrouping,
  isEventChart,
} from '../../../analytics/charts/availability';
import { Chip } from '../../../components/Chip';
import { HelperText } from '../../../components/HelperText';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { GROUPINGS } from '../../../models/chartConfig';
import { AGGREGATES } from '../../../models/metric';
import { useStyles } from '../styles/ChartForm.styles';
import type { ChartFormProps } from '../viewmodel/useChartForm';

export function GroupingSection({ form }: ChartFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { metric, options } = form;
  const showsGrouping = hasSelectableGrouping(options.type);
  const restriction = findAggregateRestriction(metric, options);
  if (!showsGrouping && restriction) {
    return null;
  }
  const title = t(showsGrouping ? 'chartSettings.grouping.title' : 'chartSettings.aggregate.title');
  return (
    <Section title={title}>
      {showsGrouping && (
        <View role="radiogroup" aria-label={title} style={styles.chips}>
          {GROUPINGS.map(grouping => (
            <View key={grouping} style={styles.chipCell}>
              <Chip
                label={t(`chartSettings.grouping.${grouping}`)}
                isSelected={grouping === options.grouping}
                disabled={grouping === 'none' && isEventChart(metric, options)}
                onPress={() => form.selectGrouping(grouping)}
                style={styles.chip}
              />
            </View>
          ))}
        </View>
      )}
      <SegmentedControl
        label={t('chartSettings.aggregate.title')}
        options={AGGREGATES.map(aggregate => ({
          value: aggregate,
          label: t(`chartSettings.aggregate.${aggregate}`),
          disabled: restriction !== undefined,
        }))}
        value={options.grouping === 'none' ? undefined : options.aggregate}
        onChange={aggregate => form.updateDraft({ aggregate })}
      />
      {restriction && <HelperText text={t(`chartSettings.restriction.${restriction}`)} />}
    </Section>
  );
}
