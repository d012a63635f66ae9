import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../../hooks/useSheet';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { getBackupErrorMessage } from '../../../i18n/backupErrorMessage';
import { hasErrorCode } from '../../../repositories/backup/BackupError';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../../store/slices/sessionSlice';
import { deleteAccount } from '../../../store/thunks/accountThunks';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const account = useAppSelector(selectAccount);
  const sheet = useSheet<{ email?: string }>();
  const [password, setPassword] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  function changePassword(text: string) {
    setPassword(text);
    setErrorMessage(undefined);
  }

  function openSheet() {
    changePassword('');
    sheet.open({ email: account?.email });
  }

  async function confirmDeletion() {
    if (password === '') {
      setErrorMessage(t('account.password.required'));
      return;
    }
    setIsBusy(true);
    try {
      await dispatch(deleteAccount(password));
      sheet.close();
      showSnackbar({ text: t('account.deleteAccount.succeeded') });
    } catch (error) {
      setErrorMessage(getBackupErrorMessage(t, error));
      if (hasErrorCode(error, 'unauthorized')) {
        sheet.close();
      }
    } finally {
      setIsBusy(false);
    }
  }

  return { sheet, password, errorMessage, isBusy, openSheet, changePassword, confirmDeletion };
}

export type AccountDeletion = ReturnType<typeof useAccountDeletion>;
