import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { retryStorageRead } from '../store/persistence';
import { selectStorageStatus } from '../store/slices/storageSlice';
import { StatusScreen } from './StatusScreen';

/** Renders children only after the stored data has been read. */
export function StorageGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { systemInterface } = useDeviceServices();
  const status = useAppSelector(selectStorageStatus);

  useEffect(() => {
    if (status !== 'loading') {
      systemInterface.hideSplash();
    }
  }, [status, systemInterface]);

  if (status === 'ready') {
    return children;
  }
  return (
    <StatusScreen>
      {status === 'loading' && <ActivityIndicator aria-label={t('app.loading')} />}
      {status === 'readFailed' && (
        <EmptyState
          icon="database-alert-outline"
          title={t('app.readFailed.title')}
          message={t('app.readFailed.message')}
        >
          <Button label={t('common.retry')} onPress={() => dispatch(retryStorageRead())} />
        </EmptyState>
      )}
      {status === 'newerFormat' && (
        <EmptyState
          icon="update"
          title={t('app.newerFormat.title')}
          message={t('app.newerFormat.message')}
        />
      )}
    </StatusScreen>
  );
}
