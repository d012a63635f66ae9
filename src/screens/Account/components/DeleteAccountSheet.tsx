import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../../components/account/PasswordField';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import type { AccountDeletion } from '../viewmodel/useAccountDeletion';

export function DeleteAccountSheet({ deletion }: { deletion: AccountDeletion }) {
  const { t } = useTranslation();
  const { sheet, isBusy } = deletion;
  return (
    <BottomSheet
      sheet={sheet}
      title={t('account.deleteAccount.confirmTitle')}
      isDismissible={!isBusy}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('account.deleteAccount.confirm')}
            isBusy={isBusy}
            onPress={deletion.confirmDeletion}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            disabled={isBusy}
            onPress={sheet.close}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('account.deleteAccount.confirmMessage', { email: sheet.value?.email })}
      </AppText>
      <PasswordField
        label={t('account.password.label')}
        value={deletion.password}
        error={deletion.errorMessage}
        onChangeText={deletion.changePassword}
      />
    </BottomSheet>
  );
}
