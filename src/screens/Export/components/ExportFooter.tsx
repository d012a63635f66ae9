import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HelperText } from '../../../components/HelperText';
import { useFormatter } from '../../../hooks/useFormatter';
import { ProgressRow } from './ProgressRow';

interface ExportFooterProps {
  sheetCount: number;
  rowCount: number;
  progressFraction?: number;
  errorMessage?: string;
  onExport(): void;
  onCancel(): void;
}

export function ExportFooter({
  sheetCount,
  rowCount,
  progressFraction,
  errorMessage,
  onExport,
  onCancel,
}: ExportFooterProps) {
  const { t } = useTranslation();
  const { formatEntryCount, getCountOptions } = useFormatter();
  const isBusy = progressFraction !== undefined;
  const hasSelection = sheetCount > 0;
  const summary = t('exportScreen.summary', {
    sheetCount: t('exportScreen.sheetCount', getCountOptions(sheetCount)),
    entryCount: formatEntryCount(rowCount),
  });
  return (
    <>
      {errorMessage !== undefined && <HelperText type="error" text={errorMessage} />}
      {isBusy ? (
        <ProgressRow fraction={progressFraction} onCancel={onCancel} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" aria-live="polite">
          {hasSelection ? summary : t('exportScreen.nothingSelected')}
        </AppText>
      )}
      <Button
        icon="export-variant"
        label={t('exportScreen.submit')}
        disabled={!hasSelection}
        isBusy={isBusy}
        onPress={onExport}
      />
    </>
  );
}
