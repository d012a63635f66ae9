import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Summary } from '../../../repositories/backup/apiTypes';
import { BackupError } from '../../../repositories/backup/BackupError';
import { useAppSelector } from '../../../store/hooks';
import { selectMetrics } from '../../../store/selectors/metricSelectors';
import { selectAccount } from '../../../store/slices/sessionSlice';
import { selectCursor, selectPendingIds } from '../../../store/slices/syncSlice';
import { useRecordCountFormat } from './useRecordCountFormat';
import type { Transfer } from './useTransferRequest';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive: boolean;
  warning?: string;
  counts?: { phone: string; backup: string };
}

/**
 * Returns a function that builds a transfer's confirmation. It throws a BackupError when the side to
 * copy from is empty.
 */
export function useTransferConfirmation(): (transfer: Transfer, summary: Summary) => Confirmation {
  const { t } = useTranslation();
  const { getCountOptions } = useFormatter();
  const { formatCounts, formatPhoneCounts } = useRecordCountFormat();
  const email = useAppSelector(selectAccount)?.email;
  const hasLocalMetrics = useAppSelector(selectMetrics).length > 0;
  const cursor = useAppSelector(selectCursor);
  const pendingIdCount = useAppSelector(selectPendingIds).length;

  function describeEffect(transfer: Transfer, hasBackup: boolean) {
    switch (transfer) {
      case 'sync':
        return {
          message: t('account.sync.confirmMessage', { email }),
          confirmLabel: t('account.sync.confirm'),
          isDestructive: false,
        };
      case 'save':
        return {
          message: t(
            hasBackup ? 'account.save.confirmMessage' : 'account.save.firstConfirmMessage',
          ),
          confirmLabel: t(hasBackup ? 'account.save.confirm' : 'account.save.firstConfirm'),
          isDestructive: hasBackup,
        };
      case 'restore':
        return {
          message: t('account.restore.confirmMessage', getCountOptions(pendingIdCount)),
          confirmLabel: t(
            hasLocalMetrics ? 'account.restore.confirm' : 'account.restore.firstConfirm',
          ),
          isDestructive: hasLocalMetrics,
        };
    }
  }

  return (transfer, summary) => {
    const hasBackup = summary.metricCount > 0;
    if (transfer === 'save' && !hasLocalMetrics) {
      throw new BackupError('empty_device');
    }
    if (transfer === 'restore' && !hasBackup) {
      throw new BackupError('empty_backup');
    }
    const overwritesUnseenData = transfer === 'save' && hasBackup && summary.cursor !== cursor;
    return {
      title: t(`account.${transfer}.confirmTitle`),
      warning: overwritesUnseenData ? t('account.save.unseenData') : undefined,
      counts: { phone: formatPhoneCounts(), backup: formatCounts(summary) },
      ...describeEffect(transfer, hasBackup),
    };
  };
}
