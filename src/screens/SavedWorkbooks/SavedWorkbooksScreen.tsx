import { useTranslation } from 'react-i18next';
import { ServerActionSheet } from '../../components/account/ServerActionSheet';
import { Screen } from '../../components/Screen';
import { WorkbookMenu } from './components/WorkbookMenu';
import { WorkbooksContent } from './components/WorkbooksContent';
import { useSavedWorkbooksViewModel } from './viewmodel/useSavedWorkbooksViewModel';

export function SavedWorkbooksScreen() {
  const { t } = useTranslation();
  const viewModel = useSavedWorkbooksViewModel();
  return (
    <Screen type="stack" title={t('savedWorkbooks.title')}>
      <WorkbooksContent viewModel={viewModel} />
      <WorkbookMenu
        menuSheet={viewModel.menuSheet}
        deleteSheet={viewModel.deleteSheet}
        onShare={viewModel.shareWorkbook}
        onDelete={viewModel.deleteWorkbook}
      />
      <ServerActionSheet action={viewModel.serverAction} />
    </Screen>
  );
}
