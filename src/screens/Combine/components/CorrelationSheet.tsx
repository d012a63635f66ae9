import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Correlation } from '../../../analytics/correlations/correlation';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { HelperText } from '../../../components/HelperText';
import type { Sheet } from '../../../hooks/useSheet';
import { formatCorrelationTitle } from '../services/correlationText';
import { useStyles } from '../styles/CorrelationSheet.styles';
import { CorrelationChart } from './CorrelationChart';

export function CorrelationSheet({ sheet }: { sheet: Sheet<Correlation> }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const correlation = sheet.value;
  return (
    <BottomSheet
      sheet={sheet}
      title={correlation ? formatCorrelationTitle(correlation) : ''}
      footer={<Button variant="secondary" label={t('common.close')} onPress={sheet.close} />}
    >
      {/* An Android modal is a separate window, in which gestures need their own root view. */}
      <GestureHandlerRootView style={styles.content}>
        {correlation && <CorrelationChart correlation={correlation} />}
        <HelperText text={t('combine.patterns.caveat')} />
      </GestureHandlerRootView>
    </BottomSheet>
  );
}
