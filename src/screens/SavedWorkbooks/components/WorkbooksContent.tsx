import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useTheme } from '../../../hooks/useTheme';
import { useStyles } from '../styles/WorkbooksContent.styles';
import type { SavedWorkbooksViewModel } from '../viewmodel/useSavedWorkbooksViewModel';
import { WorkbookList } from './WorkbookList';

export function WorkbooksContent({ viewModel }: { viewModel: SavedWorkbooksViewModel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { access, workbooks, loadErrorMessage } = viewModel;

  if (access === 'signInRequired') {
    return (
      <EmptyState
        icon="cloud-lock-outline"
        title={t('account.access.signInRequired')}
        message={t('savedWorkbooks.signInRequired')}
      >
        <Button label={t('account.signIn')} onPress={viewModel.openSignIn} />
      </EmptyState>
    );
  }
  if (access === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('account.access.offline')}
        message={t('savedWorkbooks.offline')}
      />
    );
  }
  if (loadErrorMessage) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('savedWorkbooks.loadFailed')}
        message={loadErrorMessage}
      >
        <Button label={t('common.retry')} onPress={viewModel.reloadWorkbooks} />
      </EmptyState>
    );
  }
  if (!workbooks) {
    return (
      <ActivityIndicator
        aria-label={t('savedWorkbooks.loading')}
        size="large"
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (workbooks.length === 0) {
    return (
      <EmptyState
        icon="file-excel-outline"
        title={t('savedWorkbooks.empty.title')}
        message={t('savedWorkbooks.empty.message')}
      >
        <Button label={t('savedWorkbooks.empty.action')} onPress={viewModel.openExport} />
      </EmptyState>
    );
  }
  return <WorkbookList workbooks={workbooks} onSelect={viewModel.menuSheet.open} />;
}
