import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MetricBadge } from '../../../components/MetricBadge';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import type { Metric } from '../../../models/metric';
import type { Headline } from '../services/buildHeadline';
import { useStyles } from '../styles/SummaryCard.styles';

interface SummaryHeadlineProps {
  metric: Metric;
  headline: Headline;
  /** Opens the day of the last entry. Undefined when the metric has no entry. */
  onPress?(): void;
}

export function SummaryHeadline({ metric, headline, onPress }: SummaryHeadlineProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size } = useTheme();
  const content = (
    <>
      <MetricBadge metric={metric} />
      <View style={styles.texts}>
        <View style={styles.value}>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.text}>
            {headline.figure}
          </AppText>
          {headline.unit !== undefined && (
            <AppText variant="inlineUnit" color="textSecondary" style={styles.text}>
              {headline.unit}
            </AppText>
          )}
        </View>
        {headline.caption !== undefined && (
          <View style={styles.caption}>
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {headline.caption}
            </AppText>
            <Icon name="chevron-right" size={size.iconSmall} />
          </View>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityHint={t('metricDetail.summary.openHint')}
      style={styles.headline}
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.headline}>
      {content}
    </View>
  );
}
