import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ValueParts } from '../../i18n/valueFormatter';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { IconButton } from '../IconButton';
import { useStyles } from './styles/ChartCard.styles';

/** The props that do not depend on the chart's data. */
export interface CardAppearance {
  title: string;
  /** An IconButton at the top right. */
  action?: ReactNode;
  /** Gives the title and the headline exactly one line each, so that their height is constant. */
  isCompact?: boolean;
  /** Shows only the title and the headline. */
  isCollapsed?: boolean;
  minBodyHeight?: number;
}

interface ChartCardProps extends CardAppearance {
  headline?: ValueParts;
  /** Replaces title and headline while a point is selected. */
  readout?: { title: string; headline?: ValueParts };
  onClearReadout?(): void;
  children?: ReactNode;
}

function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

export function ChartCard({
  title,
  action,
  isCompact,
  isCollapsed,
  minBodyHeight,
  headline,
  readout,
  onClearReadout,
  children,
}: ChartCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const numberOfLines = isCompact ? 1 : undefined;
  return (
    <Card style={styles.card}>
      <View>
        {/* Stays in the layout under the readout, so the plot never moves under a finger. */}
        <View
          aria-hidden={readout !== undefined}
          style={[styles.heading, readout && styles.hidden]}
        >
          <AppText
            role="heading"
            variant="label"
            color="textSecondary"
            numberOfLines={numberOfLines}
            style={styles.title}
          >
            {preventBreaksAfterNumbers(title)}
          </AppText>
          {(headline || isCompact) && (
            <Figure figure={t('common.noValue')} {...headline} numberOfLines={numberOfLines} />
          )}
        </View>
        {readout && (
          <View style={styles.readout}>
            <AppText variant="label" color="primary" numberOfLines={1} style={styles.readoutTitle}>
              {readout.title}
            </AppText>
            {readout.headline && (
              <Figure {...readout.headline} numberOfLines={1} adjustsFontSizeToFit />
            )}
          </View>
        )}
      </View>
      <View style={styles.actions}>
        {readout && onClearReadout && (
          <IconButton
            icon="close-circle-outline"
            color="textSecondary"
            label={t('charts.readout.clear')}
            onPress={() => onClearReadout()}
          />
        )}
        {action}
      </View>
      {!isCollapsed && <View style={[styles.body, { minHeight: minBodyHeight }]}>{children}</View>}
    </Card>
  );
}
