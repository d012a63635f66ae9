import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HelperText } from '../../components/HelperText';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { SignInMode } from '../../models/signInSchema';
import { CredentialFields } from './components/CredentialFields';
import { ServerAddressField } from './components/ServerAddressField';
import { useSignInViewModel } from './viewmodel/useSignInViewModel';

const SELECTABLE_MODES: SignInMode[] = ['signIn', 'createAccount'];

export function SignInScreen() {
  const { t } = useTranslation();
  const form = useSignInViewModel();
  const { mode, input, errors, isOnline } = form;
  return (
    <Screen
      type="modal"
      title={t(`signIn.modes.${mode}.title`)}
      footer={
        <>
          {errors.form !== undefined && <HelperText type="error" text={errors.form} />}
          {!isOnline && <HelperText text={t('signIn.offline')} />}
          <Button
            label={isOnline ? t(`signIn.modes.${mode}.submit`) : t('account.access.offline')}
            disabled={!isOnline}
            isBusy={form.isBusy}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {SELECTABLE_MODES.includes(mode) && (
        <SegmentedControl
          label={t('signIn.modeLabel')}
          options={SELECTABLE_MODES.map(value => ({
            value,
            label: t(`signIn.modes.${value}.title`),
          }))}
          value={mode}
          onChange={form.changeMode}
        />
      )}
      <AppText color="textSecondary">
        {t(`signIn.modes.${mode}.description`, { email: input.email.trim() })}
      </AppText>
      <CredentialFields form={form} />
      {mode !== 'confirmReset' && (
        <ServerAddressField
          value={input.serverUrl}
          defaultServerUrl={form.defaultServerUrl}
          error={errors.serverUrl}
          onChangeText={text => form.changeField('serverUrl', text)}
        />
      )}
    </Screen>
  );
}
