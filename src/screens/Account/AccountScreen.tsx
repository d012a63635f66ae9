import { useTranslation } from 'react-i18next';
import { ServerActionSheet } from '../../components/account/ServerActionSheet';
import { HelperText } from '../../components/HelperText';
import { Screen } from '../../components/Screen';
import { AccountSection } from './components/AccountSection';
import { BackupActionList } from './components/BackupActionList';
import { BackupStatusCard } from './components/BackupStatusCard';
import { ConfirmationSheet } from './components/ConfirmationSheet';
import { DeleteAccountSheet } from './components/DeleteAccountSheet';
import { SignedOutActionList } from './components/SignedOutActionList';
import { SignInCard } from './components/SignInCard';
import { useAccountViewModel } from './viewmodel/useAccountViewModel';

export function AccountScreen() {
  const { t } = useTranslation();
  const viewModel = useAccountViewModel();
  const { account, isOffline, actions } = viewModel;
  return (
    <Screen type="stack" title={t('account.title')}>
      {account?.signedIn ? (
        <>
          <BackupStatusCard
            status={viewModel.status}
            isOffline={isOffline}
            isBusy={actions.preparingTransfer === 'sync'}
            onSync={() => actions.requestTransfer('sync')}
          />
          <BackupActionList
            isOffline={isOffline}
            preparingTransfer={actions.preparingTransfer}
            workbookCount={viewModel.workbookCount}
            onTransfer={actions.requestTransfer}
            onOpenWorkbooks={viewModel.openWorkbooks}
          />
          <AccountSection
            email={account.email}
            customServerUrl={viewModel.customServerUrl}
            isOffline={isOffline}
            onSignOut={actions.requestSignOut}
            onDeleteData={actions.requestDataDeletion}
            onDeleteAccount={viewModel.requestAccountDeletion}
          />
        </>
      ) : (
        <>
          <SignInCard
            expiredEmail={account?.email}
            onSignIn={viewModel.openSignIn}
            onStaySignedOut={viewModel.staySignedOut}
          />
          <SignedOutActionList onSignIn={viewModel.openSignIn} />
        </>
      )}
      <HelperText text={t('account.encryption')} />
      <ConfirmationSheet sheet={actions.confirmationSheet} />
      <DeleteAccountSheet deletion={viewModel.accountDeletion} />
      <ServerActionSheet action={actions.serverAction} />
    </Screen>
  );
}
