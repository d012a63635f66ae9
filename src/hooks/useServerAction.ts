import { useEffect, useEffectEvent, useState } from 'react';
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

interface ActiveRequest {
  request: ServerRequest;
  controller: AbortController;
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
  const [activeRequest, setActiveRequest] = useState<ActiveRequest>();

  function runRequest(request: ServerRequest) {
    dismissSnackbar();
    sheet.open({ type: 'running', title: request.runningTitle });
    setActiveRequest(current => current ?? { request, controller: new AbortController() });
  }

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

  const sendRequest = useEffectEvent(async (request: ServerRequest, signal: AbortSignal) => {
    const showProgress = (progress: TransferProgress) =>
      sheet.open({ type: 'running', title: request.runningTitle, progress });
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
      setActiveRequest(undefined);
    }
  });

  // Sending from an effect guarantees that the sheet has opened before a fast result closes it.
  useEffect(() => {
    if (activeRequest) {
      sendRequest(activeRequest.request, activeRequest.controller.signal);
      return () => activeRequest.controller.abort();
    }
  }, [activeRequest]);

  return { sheet, runRequest, showFailure, cancelRequest: () => activeRequest?.controller.abort() };
}

export type ServerAction = ReturnType<typeof useServerAction>;
