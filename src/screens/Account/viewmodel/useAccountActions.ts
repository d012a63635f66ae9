import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerAction } from '../../../hooks/useServerAction';
import { useSheet } from '../../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasAccountChanged } from '../../../store/selectors/syncSelectors';
import { signOut } from '../../../store/thunks/accountThunks';
import { deleteServerData } from '../../../store/thunks/backupThunks';
import { fetchSummary } from '../../../store/thunks/summaryThunks';
import { useTransferConfirmation, type Confirmation } from './useTransferConfirmation';
import { useTransferRequest, type Transfer } from './useTransferRequest';

export interface PendingConfirmation extends Confirmation {
  onConfirm(): void;
}

/** Leads each action from its button through its confirmation to the request. */
export function useAccountActions({ onDataDeleted }: { onDataDeleted(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAccountChanged = useAppSelector(selectHasAccountChanged);
  const buildRequest = useTransferRequest();
  const buildConfirmation = useTransferConfirmation();
  const serverAction = useServerAction();
  const confirmationSheet = useSheet<PendingConfirmation>();
  // A transfer is in preparation while its confirmation waits for the backup's current counts.
  const [preparingTransfer, setPreparingTransfer] = useState<Transfer>();
  const preparationController = useRef<AbortController>(undefined);

  const cancelPreparation = useCallback(() => {
    preparationController.current?.abort();
    setPreparingTransfer(undefined);
  }, []);
  useFocusEffect(useCallback(() => cancelPreparation, [cancelPreparation]));

  function askConfirmation(confirmation: PendingConfirmation) {
    cancelPreparation();
    confirmationSheet.open(confirmation);
  }

  async function requestTransfer(transfer: Transfer) {
    cancelPreparation();
    const request = buildRequest(transfer);
    const runTransfer = () => serverAction.runRequest(request);
    if (transfer === 'sync' && !hasAccountChanged) {
      return runTransfer();
    }
    preparationController.current = new AbortController();
    const { signal } = preparationController.current;
    setPreparingTransfer(transfer);
    try {
      const summary = await dispatch(fetchSummary({ signal }));
      askConfirmation({ ...buildConfirmation(transfer, summary), onConfirm: runTransfer });
    } catch (error) {
      if (!signal.aborted) {
        setPreparingTransfer(undefined);
        serverAction.showFailure(request.failureTitle, error, () =>
          serverAction.sheet.closeAndRun(() => requestTransfer(transfer)),
        );
      }
    }
  }

  function runDataDeletion() {
    serverAction.runRequest({
      runningTitle: t('account.deleteData.running'),
      failureTitle: t('account.deleteData.failed'),
      async send(options) {
        await dispatch(deleteServerData(options));
        onDataDeleted();
        return {
          title: t('account.deleteData.succeeded'),
          message: t('account.deleteData.result'),
        };
      },
    });
  }

  function requestDataDeletion() {
    askConfirmation({
      title: t('account.deleteData.confirmTitle'),
      message: t('account.deleteData.confirmMessage'),
      confirmLabel: t('account.deleteData.confirm'),
      isDestructive: true,
      onConfirm: runDataDeletion,
    });
  }

  function requestSignOut() {
    askConfirmation({
      title: t('account.signOut.confirmTitle'),
      message: t('account.signOut.confirmMessage'),
      confirmLabel: t('account.signOut.confirm'),
      isDestructive: false,
      onConfirm: () => dispatch(signOut()),
    });
  }

  return {
    serverAction,
    confirmationSheet,
    preparingTransfer,
    cancelPreparation,
    requestTransfer,
    requestDataDeletion,
    requestSignOut,
  };
}
