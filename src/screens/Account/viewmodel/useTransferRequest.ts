import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ActionReport, ServerRequest } from '../../../hooks/useServerAction';
import type { RequestOptions } from '../../../repositories/backup/sendRequest';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/slices/settingsSlice';
import {
  restoreFromServer,
  saveToServer,
  syncWithServer,
} from '../../../store/thunks/backupThunks';
import { useRecordCountFormat } from './useRecordCountFormat';

export type Transfer = 'sync' | 'save' | 'restore';

/** Returns a function that builds a transfer's request with the report of its result. */
export function useTransferRequest(): (transfer: Transfer) => ServerRequest {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatNumber, formatWeekday, formatHour, getCountOptions } = useFormatter();
  const { formatPhoneCounts } = useRecordCountFormat();
  const { weekStart, dayStartHour } = useAppSelector(selectSettings);

  async function sendSync(options: RequestOptions): Promise<ActionReport> {
    const { isFullSync, sentCount, receivedCount, removedMetricNames } = await dispatch(
      syncWithServer(options),
    );
    const counts = { ...getCountOptions(sentCount), receivedCount: formatNumber(receivedCount) };
    const names = removedMetricNames.join(', ');
    return {
      title: t('account.sync.succeeded'),
      message:
        sentCount + receivedCount > 0
          ? t('account.sync.result', counts)
          : t('account.sync.upToDate'),
      notes: compact([
        names && t('account.sync.removedMetrics', { names }),
        isFullSync && sentCount > 0 && t('account.sync.fullSync'),
      ]),
    };
  }

  async function sendSave(options: RequestOptions): Promise<ActionReport> {
    await dispatch(saveToServer(options));
    return { title: t('account.save.succeeded'), message: formatPhoneCounts() };
  }

  async function sendRestore(options: RequestOptions): Promise<ActionReport> {
    await dispatch(restoreFromServer(options));
    const settings = { weekday: formatWeekday(weekStart, 'long'), time: formatHour(dayStartHour) };
    return {
      title: t('account.restore.succeeded'),
      message: formatPhoneCounts(),
      notes: [t('account.restore.calendarSettings', settings)],
    };
  }

  const sendersByTransfer = { sync: sendSync, save: sendSave, restore: sendRestore };
  return transfer => ({
    runningTitle: t(`account.${transfer}.running`),
    failureTitle: t(`account.${transfer}.failed`),
    send: sendersByTransfer[transfer],
  });
}
