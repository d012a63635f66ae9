import compact from 'lodash/compact';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { joinValueParts } from '../../i18n/valueFormatter';
import type { Entry } from '../../models/entry';
import type { Metric } from '../../models/metric';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { MetricBadge } from '../MetricBadge';
import { Touchable, type TouchableProps } from '../Touchable';
import { EntryNote } from './EntryNote';
import { useStyles } from './styles/EntryRow.styles';

export interface EntryRowOptions {
  /** Leads with the metric's badge and name instead of the time. */
  showsMetric?: boolean;
  /** The words to highlight in the note. */
  searchQuery?: string;
}

interface EntryRowProps extends EntryRowOptions, Omit<TouchableProps, 'children'> {
  entry: Entry;
  metric: Metric;
}

export function EntryRow({
  entry,
  metric,
  showsMetric,
  searchQuery,
  ...touchableProps
}: EntryRowProps) {
  const styles = useStyles();
  const { formatEntryParts, formatTime } = useFormatter();
  const parts = formatEntryParts(entry, metric);
  const value = joinValueParts(parts);
  const time = compact([entry.timestamp, entry.endTimestamp]).map(formatTime).join('–');
  const title = showsMetric ? metric.name : time;
  const details = compact([showsMetric && time, parts.secondaryText]).join(' · ');
  return (
    <Touchable
      aria-label={compact([title, value, details, entry.note]).join(', ')}
      isDimmed={false}
      style={styles.row}
      {...touchableProps}
    >
      {showsMetric && <MetricBadge metric={metric} />}
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.titles}>
            <AppText weight="medium" numberOfLines={2}>
              {title}
            </AppText>
            {details !== '' && (
              <AppText variant="caption" color="textSecondary">
                {details}
              </AppText>
            )}
          </View>
          {metric.kind === 'event' ? (
            <Icon name="check" color="text" />
          ) : (
            <AppText weight="bold" style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
        {entry.note !== undefined && <EntryNote note={entry.note} searchQuery={searchQuery} />}
      </View>
    </Touchable>
  );
}
