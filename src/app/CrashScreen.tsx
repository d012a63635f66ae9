import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { StatusScreen } from './StatusScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <StatusScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
      >
        <Button label={t('app.crash.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </StatusScreen>
  );
}
