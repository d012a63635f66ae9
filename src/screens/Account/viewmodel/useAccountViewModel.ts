import { useWorkbooks } from '../../../hooks/useWorkbooks';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCustomServerUrl } from '../../../store/selectors/syncSelectors';
import { selectIsOnline } from '../../../store/slices/deviceSlice';
import { selectAccount, signedOut } from '../../../store/slices/sessionSlice';
import { useAccountActions } from './useAccountActions';
import { useAccountDeletion } from './useAccountDeletion';
import { useBackupStatus } from './useBackupStatus';

export function useAccountViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { workbooks, reloadWorkbooks } = useWorkbooks();
  const actions = useAccountActions({ onDataDeleted: reloadWorkbooks });
  const accountDeletion = useAccountDeletion();

  return {
    account: useAppSelector(selectAccount),
    isOffline: !useAppSelector(selectIsOnline),
    customServerUrl: useAppSelector(selectCustomServerUrl),
    status: useBackupStatus({ isActionInProgress: actions.serverAction.sheet.isOpen }),
    workbookCount: workbooks?.length,
    actions,
    accountDeletion,
    requestAccountDeletion() {
      actions.cancelPreparation();
      accountDeletion.openSheet();
    },
    staySignedOut: () => dispatch(signedOut()),
    openSignIn: () => navigation.navigate('SignIn'),
    openWorkbooks: () => navigation.navigate('SavedWorkbooks'),
  };
}
