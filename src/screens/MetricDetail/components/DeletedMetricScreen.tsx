import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

export function DeletedMetricScreen({ onGoBack }: { onGoBack(): void }) {
  const { t } = useTranslation();
  return (
    <Screen type="stack" title={t('metricDetail.deleted.screenTitle')}>
      <EmptyState
        icon="trash-can-outline"
        title={t('metricDetail.deleted.title')}
        message={t('metricDetail.deleted.message')}
      >
        <Button label={t('metricDetail.deleted.action')} onPress={onGoBack} />
      </EmptyState>
    </Screen>
  );
}
