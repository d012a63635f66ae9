import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findDiscreteValues } from '../../../analytics/charts/histogram';
import { getQuantity } from '../../../analytics/charts/quantity';
import { AppText } from '../../../components/AppText';
import { HelperText } from '../../../components/HelperText';
import { IconButton } from '../../../components/IconButton';
import { Section } from '../../../components/Section';
import { BIN_COUNT } from '../../../models/chartConfig';
import { useStyles } from '../styles/ChartForm.styles';
import type { ChartFormProps } from '../viewmodel/useChartForm';

export function BinsSection({ form }: ChartFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { options, measurement, updateDraft } = form;
  const { binCount } = form.draft;
  return (
    <Section title={t('chartSettings.bins.title')}>
      {findDiscreteValues(options.grouping, getQuantity(measurement, options)) ? (
        <HelperText text={t('chartSettings.bins.discrete')} />
      ) : (
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            color="primary"
            label={t('chartSettings.bins.decrease')}
            disabled={binCount <= BIN_COUNT.min}
            onPress={() => updateDraft({ binCount: binCount - 1 })}
          />
          <AppText weight="medium" aria-live="polite">
            {t('chartSettings.bins.count', { count: binCount })}
          </AppText>
          <IconButton
            icon="plus"
            color="primary"
            label={t('chartSettings.bins.increase')}
            disabled={binCount >= BIN_COUNT.max}
            onPress={() => updateDraft({ binCount: binCount + 1 })}
          />
        </View>
      )}
    </Section>
  );
}
