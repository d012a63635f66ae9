import { useTranslation } from 'react-i18next';
import { ServerActionSheet } from '../../components/account/ServerActionSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HelperText } from '../../components/HelperText';
import { RangeSelector } from '../../components/RangeSelector';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { ExportFooter } from './components/ExportFooter';
import { MetricChecklist } from './components/MetricChecklist';
import { ServerCopyOption } from './components/ServerCopyOption';
import { useExportViewModel } from './viewmodel/useExportViewModel';

export function ExportScreen() {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const viewModel = useExportViewModel();
  const { range, sheets, selectedSheets, rowCount, serverCopy } = viewModel;

  if (sheets.length === 0) {
    return (
      <Screen type="stack" title={t('exportScreen.title')}>
        <EmptyState
          icon="file-excel-outline"
          title={t('exportScreen.empty.title')}
          message={t('exportScreen.empty.message')}
        >
          <Button
            icon="plus"
            label={t('exportScreen.empty.action')}
            onPress={viewModel.createMetric}
          />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <ExportFooter
      sheetCount={selectedSheets.length}
      rowCount={rowCount}
      progressFraction={viewModel.progressFraction}
      errorMessage={viewModel.errorMessage}
      onExport={viewModel.startExport}
      onCancel={viewModel.cancelExport}
    />
  );

  return (
    <Screen type="stack" title={t('exportScreen.title')} footer={footer}>
      <Section title={t('common.range.title')}>
        <RangeSelector range={range} onChange={viewModel.setRange} />
        {typeof range === 'object' && (
          <AppText variant="bodySmall" color="textSecondary">
            {formatRange(range)}
          </AppText>
        )}
        {selectedSheets.length > 0 && rowCount === 0 && (
          <HelperText text={t('exportScreen.noEntries')} />
        )}
      </Section>
      {serverCopy.access !== 'signInRequired' && (
        <ServerCopyOption
          isOn={serverCopy.isEnabled}
          isOffline={serverCopy.access === 'offline'}
          onChange={serverCopy.setRequested}
        />
      )}
      <Section title={t('exportScreen.metrics')}>
        <MetricChecklist
          sheets={sheets}
          selectedSheets={selectedSheets}
          onToggleMetric={viewModel.toggleMetric}
          onToggleAll={viewModel.toggleAllMetrics}
        />
        <HelperText text={t('exportScreen.formatHint')} />
      </Section>
      <ServerActionSheet action={serverCopy.action} />
    </Screen>
  );
}
