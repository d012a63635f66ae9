import { useAppNavigation } from '../../../navigation/hooks';
import { useExportSelection } from './useExportSelection';
import { useServerCopy } from './useServerCopy';
import { useWorkbookExport } from './useWorkbookExport';

export function useExportViewModel() {
  const navigation = useAppNavigation();
  const selection = useExportSelection();
  const { exportWorkbook, ...workbookExport } = useWorkbookExport();
  const serverCopy = useServerCopy();

  // The upload comes last, so that a slow or failing server never delays the share sheet.
  async function startExport() {
    const file = await exportWorkbook(selection.selectedSheets);
    if (file && serverCopy.isEnabled) {
      serverCopy.uploadFile(file);
    }
  }

  return {
    ...selection,
    ...workbookExport,
    serverCopy,
    startExport,
    createMetric: () => navigation.navigate('MetricEditor', {}),
  };
}
