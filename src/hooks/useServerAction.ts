import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getBackupErrorMessage } from '../i18n/backupErrorMessage';
import { useAppNavigation } from '../navigation/hooks';
import { hasErrorCode } from '../repositories/backup/BackupError';
import type { RequestOptions, TransferProgress } from '../repositories/backup/sendRequest';
import { waitForPaint } from '../utils/waitForPaint';
import { useDeviceServices } from './useDeviceServices';
import { useSheet } from './useSheet';
import { useSnackbar } from './useSnackbar';

export interface ActionReport {
  title: string;
  message: string;
  notes?: string[];
}

export interface ServerRequest {
  runningTitle: string;
  failureTitle: string;
  /** Resolves to a report that the sheet shows, or to a callback that runs once the sheet is hidden. */
  send(options: RequestOptions): Promise<ActionReport | { onSheetHidden(): void }>;
}

interface Recovery {
  label: string;
  onPress(): void;
}

export type ActionStage =
  | { type: 'running'; title: string; progress?: TransferProgress }
  | ({ type: 'succeeded' } & ActionReport)
  | { type: 'failed'; title: string; message: string; recovery?: Recovery };

/** Runs one server request at a time behind a ServerActionSheet. */
export function useServerAction() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useDeviceServices();
  const { showSnackbar, dismissSnackbar } = useSnackbar();
  const sheet = useSheet<ActionStage>();
  const activeController = useRef<AbortController>(undefined);

  useEffect(() => () => activeController.current?.abort(), []);

  function getRecovery(error: unknown, onRetry: () => void): Recovery | undefined {
    if (hasErrorCode(error, 'unauthorized')) {
      const openSignIn = () => navigation.navigate('SignIn');
      return { label: t('account.signIn'), onPress: () => sheet.closeAndRun(openSignIn) };
    }
    const isPermanent = hasErrorCode(
      error,
      'empty_device',
      'empty_backup',
      'limit_exceeded',
      'body_too_large',
    );
    return isPermanent ? undefined : { label: t('common.retry'), onPress: onRetry };
  }

  function showFailure(title: string, error: unknown, onRetry: () => void) {
    const message = getBackupErrorMessage(t, error);
    haptics.playFeedback('error');
    sheet.open({ type: 'failed', title, message, recovery: getRecovery(error, onRetry) });
  }

  async function runRequest(request: ServerRequest) {
    if (activeController.current) {
      return;
    }
    activeController.current = new AbortController();
    const { signal } = activeController.current;
    const showProgress = (progress?: TransferProgress) =>
      sheet.open({ type: 'running', title: request.runningTitle, progress });

    dismissSnackbar();
    showProgress();
    try {
      await waitForPaint();
      const outcome = await request.send({ signal, onProgress: showProgress });
      if ('onSheetHidden' in outcome) {
        sheet.closeAndRun(outcome.onSheetHidden);
      } else {
        haptics.playFeedback('success');
        sheet.open({ type: 'succeeded', ...outcome });
      }
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) {
        sheet.close();
        showSnackbar({ text: t('account.errors.cancelled') });
      } else {
        showFailure(request.failureTitle, error, () => runRequest(request));
      }
    } finally {
      activeController.current = undefined;
    }
  }

  return { sheet, runRequest, showFailure, cancelRequest: () => activeController.current?.abort() };
}

export type ServerAction = ReturnType<typeof useServerAction>;
