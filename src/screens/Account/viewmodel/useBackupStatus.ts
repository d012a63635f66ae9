import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTimestampFormat } from '../../../hooks/useTimestampFormat';
import { getBackupErrorMessage } from '../../../i18n/backupErrorMessage';
import { useAppSelector } from '../../../store/hooks';
import { selectPendingChangeCount } from '../../../store/selectors/syncSelectors';
import { selectIsOnline } from '../../../store/slices/deviceSlice';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { useBackupSummary } from './useBackupSummary';

export interface BackupStatus {
  hasBackup: boolean;
  saveTime: string;
  figures: { label: string; value: string }[];
  notice?: { text: string; type?: 'error' };
}

export function useBackupStatus({
  isActionInProgress,
}: {
  isActionInProgress: boolean;
}): BackupStatus {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const formatTimestamp = useTimestampFormat();
  const { summary, deviceCursor, error } = useBackupSummary();
  const { lastServerSaveAt } = useAppSelector(selectSettings);
  const isOnline = useAppSelector(selectIsOnline);
  const pendingChangeCount = useAppSelector(selectPendingChangeCount);

  function formatCount(count?: number): string {
    return count === undefined ? t('common.noValue') : formatNumber(count);
  }

  function getSaveTime(): string {
    if (lastServerSaveAt) {
      return formatTimestamp(lastServerSaveAt);
    }
    if (summary) {
      return t('account.status.neverSaved');
    }
    return isOnline && !error ? t('account.status.checking') : t('common.noValue');
  }

  function getNotice(): BackupStatus['notice'] {
    if (!isOnline) {
      return { text: t('account.status.offline') };
    }
    if (error) {
      return { text: getBackupErrorMessage(t, error), type: 'error' };
    }
    // The socket reports this device's own change before the response delivers its cursor.
    if (!summary || isActionInProgress || summary.cursor === deviceCursor) {
      return undefined;
    }
    if (deviceCursor) {
      return { text: t('account.status.changedElsewhere') };
    }
    return summary.metricCount > 0 ? { text: t('account.status.notSynced') } : undefined;
  }

  return {
    hasBackup: lastServerSaveAt !== undefined,
    saveTime: getSaveTime(),
    figures: [
      { label: t('account.status.metrics'), value: formatCount(summary?.metricCount) },
      { label: t('account.status.entries'), value: formatCount(summary?.entryCount) },
      { label: t('account.status.pendingChanges'), value: formatCount(pendingChangeCount) },
    ],
    notice: getNotice(),
  };
}
