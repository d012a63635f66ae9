import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useServerAction } from '../../../hooks/useServerAction';
import { useSheet } from '../../../hooks/useSheet';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useWorkbooks } from '../../../hooks/useWorkbooks';
import { getBackupErrorMessage } from '../../../i18n/backupErrorMessage';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Workbook } from '../../../repositories/backup/apiTypes';
import { WORKBOOK_MIME_TYPE } from '../../../repositories/export/workbookFile';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectServerAccess } from '../../../store/selectors/syncSelectors';
import { callServer } from '../../../store/thunks/sessionThunks';
import { sanitizeFileName } from '../services/sanitizeFileName';

export function useSavedWorkbooksViewModel() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { files, shareSheet } = useDeviceServices();
  const { showSnackbar } = useSnackbar();
  const { workbooks, error: loadError, reloadWorkbooks } = useWorkbooks();
  const serverAction = useServerAction();

  function shareWorkbook(workbook: Workbook) {
    const failureTitle = t('savedWorkbooks.share.failed');
    const showShareFailure = (error: unknown) =>
      serverAction.showFailure(failureTitle, error, () => shareWorkbook(workbook));

    serverAction.runRequest({
      runningTitle: t('savedWorkbooks.share.running'),
      failureTitle,
      async send(options) {
        const content = await dispatch(
          callServer(client => client.downloadWorkbook(workbook.id), options),
        );
        const name = sanitizeFileName(workbook.name);
        const file = await files.writeFile({ name, type: WORKBOOK_MIME_TYPE }, content);
        return { onSheetHidden: () => shareSheet.shareFile(file).catch(showShareFailure) };
      },
    });
  }

  function deleteWorkbook(workbook: Workbook) {
    serverAction.runRequest({
      runningTitle: t('savedWorkbooks.delete.running'),
      failureTitle: t('savedWorkbooks.delete.failed'),
      async send(options) {
        const deletion = dispatch(
          callServer(client => client.deleteWorkbook(workbook.id), options),
        );
        await deletion.finally(reloadWorkbooks);
        return {
          onSheetHidden: () => showSnackbar({ text: t('savedWorkbooks.delete.succeeded') }),
        };
      },
    });
  }

  return {
    access: useAppSelector(selectServerAccess),
    workbooks,
    loadErrorMessage: loadError ? getBackupErrorMessage(t, loadError) : undefined,
    serverAction,
    menuSheet: useSheet<Workbook>(),
    deleteSheet: useSheet(),
    reloadWorkbooks,
    shareWorkbook,
    deleteWorkbook,
    openExport: () => navigation.navigate('Export'),
    openSignIn: () => navigation.navigate('SignIn'),
  };
}

export type SavedWorkbooksViewModel = ReturnType<typeof useSavedWorkbooksViewModel>;
