import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getBackupErrorMessage } from '../../../i18n/backupErrorMessage';
import {
  MIN_PASSWORD_LENGTH,
  validateSignIn,
  type SignInField,
  type SignInMode,
  type SignInValues,
} from '../../../models/signInSchema';
import { useAppNavigation } from '../../../navigation/hooks';
import { hasErrorCode } from '../../../repositories/backup/BackupError';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCustomServerUrl } from '../../../store/selectors/syncSelectors';
import { selectDefaultServerUrl, selectIsOnline } from '../../../store/slices/deviceSlice';
import { selectAccount } from '../../../store/slices/sessionSlice';
import {
  createAccount,
  requestPasswordReset,
  resetPassword,
  signIn,
} from '../../../store/thunks/accountThunks';

type ErrorTarget = SignInField | 'form';

function getErrorTarget(error: unknown): ErrorTarget {
  if (hasErrorCode(error, 'email_taken')) {
    return 'email';
  }
  if (hasErrorCode(error, 'invalid_credentials')) {
    return 'password';
  }
  return hasErrorCode(error, 'invalid_reset_code') ? 'resetCode' : 'form';
}

export function useSignInViewModel() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const account = useAppSelector(selectAccount);
  const isOnline = useAppSelector(selectIsOnline);
  const defaultServerUrl = useAppSelector(selectDefaultServerUrl);
  const customServerUrl = useAppSelector(selectCustomServerUrl);
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [input, setInput] = useState<SignInValues>({
    email: account?.email ?? '',
    password: '',
    resetCode: '',
    serverUrl: customServerUrl ?? '',
  });
  const [errors, setErrors] = useState<Partial<Record<ErrorTarget, string>>>({});
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    if (account?.signedIn) {
      navigation.goBack();
    }
  }, [account?.signedIn, navigation]);

  function changeField(field: SignInField, text: string) {
    setInput(previous => ({ ...previous, [field]: text }));
    setErrors(previous => ({ ...previous, [field]: undefined, form: undefined }));
  }

  function changeMode(nextMode: SignInMode) {
    setMode(nextMode);
    setErrors({});
  }

  function getValidationMessage(field: SignInField): string {
    if (field !== 'password') {
      return t(`signIn.errors.${field}`);
    }
    return mode === 'signIn'
      ? t('account.password.required')
      : t('signIn.errors.newPassword', { minLength: MIN_PASSWORD_LENGTH });
  }

  async function sendForm(values: SignInValues) {
    switch (mode) {
      case 'signIn':
        return dispatch(signIn(values));
      case 'createAccount':
        return dispatch(createAccount(values));
      case 'requestReset':
        await dispatch(requestPasswordReset(values));
        setInput({ ...input, password: '', resetCode: '' });
        return changeMode('confirmReset');
      case 'confirmReset':
        await dispatch(resetPassword(values));
        // The code is used up, so after a failure only the sign-in can be repeated.
        changeMode('signIn');
        return dispatch(signIn(values));
    }
  }

  async function submitForm() {
    // The keyboard would cover the errors of the lower fields.
    Keyboard.dismiss();
    const { values, invalidFields } = validateSignIn(mode, input, defaultServerUrl);
    setErrors(Object.fromEntries(invalidFields.map(field => [field, getValidationMessage(field)])));
    if (invalidFields.length > 0 || isBusy || !isOnline) {
      return;
    }
    setIsBusy(true);
    try {
      await sendForm(values);
    } catch (error) {
      const message = hasErrorCode(error, 'unreachable', 'not_found', 'malformed_response')
        ? t('signIn.errors.unreachable')
        : getBackupErrorMessage(t, error);
      setErrors({ [getErrorTarget(error)]: message });
    } finally {
      setIsBusy(false);
    }
  }

  return {
    mode,
    input,
    errors,
    isBusy,
    isOnline,
    defaultServerUrl,
    changeField,
    changeMode,
    submitForm,
  };
}

export type SignInViewModel = ReturnType<typeof useSignInViewModel>;
