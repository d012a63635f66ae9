import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../models/entry';
import { useAppDispatch } from '../store/hooks';
import { deleteEntry, restoreEntry } from '../store/thunks/entryThunks';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';

/** Returns a memoized function that deletes an entry and shows a snackbar with Undo. */
export function useEntryDeletion(): (entry: Entry) => void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatRefusal } = useFormatter();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    entry => {
      function undoDeletion() {
        const { refusal } = dispatch(restoreEntry(entry));
        if (refusal) {
          showSnackbar({ text: formatRefusal(refusal) });
        }
      }

      dispatch(deleteEntry(entry));
      showSnackbar({ text: t('entryEditor.deleted'), onUndo: undoDeletion });
    },
    [dispatch, formatRefusal, showSnackbar, t],
  );
}
