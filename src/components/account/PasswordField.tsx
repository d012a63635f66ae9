import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';

interface PasswordFieldProps extends TextFieldProps {
  /** Makes a password manager suggest a password instead of filling in a stored one. */
  isNewPassword?: boolean;
}

export function PasswordField({ isNewPassword, ...fieldProps }: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={t(isVisible ? 'account.password.hide' : 'account.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
