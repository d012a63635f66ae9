import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { PasswordField } from '../../../components/account/PasswordField';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/TextField';
import { MIN_PASSWORD_LENGTH, type SignInField } from '../../../models/signInSchema';
import { useStyles } from '../styles/CredentialFields.styles';
import type { SignInViewModel } from '../viewmodel/useSignInViewModel';

const LINKED_MODES = {
  signIn: 'requestReset',
  requestReset: 'signIn',
  confirmReset: 'requestReset',
} as const;

export function CredentialFields({ form }: { form: SignInViewModel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const passwordInput = useRef<TextInput>(null);
  const { mode } = form;
  const hasPassword = mode !== 'requestReset';
  const isNewPassword = mode !== 'signIn';
  const focusPassword = () => passwordInput.current?.focus();

  function getFieldProps(field: SignInField) {
    return {
      value: form.input[field],
      error: form.errors[field],
      onChangeText: (text: string) => form.changeField(field, text),
    };
  }

  return (
    <Card style={styles.card}>
      {mode !== 'confirmReset' && (
        <TextField
          {...getFieldProps('email')}
          label={t('signIn.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          // iOS offers stored passwords only beside a username field.
          textContentType="username"
          returnKeyType={hasPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={hasPassword ? focusPassword : form.submitForm}
        />
      )}
      {mode === 'confirmReset' && (
        <TextField
          {...getFieldProps('resetCode')}
          autoFocus
          label={t('signIn.resetCode')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={focusPassword}
        />
      )}
      {hasPassword && (
        <PasswordField
          {...getFieldProps('password')}
          ref={passwordInput}
          label={t(mode === 'confirmReset' ? 'signIn.newPassword' : 'account.password.label')}
          placeholder={
            isNewPassword
              ? t('signIn.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH })
              : undefined
          }
          isNewPassword={isNewPassword}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      )}
      {mode !== 'createAccount' && (
        <Button
          isCompact
          variant="text"
          label={t(`signIn.modes.${mode}.link`)}
          onPress={() => form.changeMode(LINKED_MODES[mode])}
          style={styles.link}
        />
      )}
    </Card>
  );
}
