import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ChartPlaceholder } from './components/ChartPlaceholder';
import { CombinationOptions } from './components/CombinationOptions';
import { CombinedChart } from './components/CombinedChart';
import { CombineEmptyState } from './components/CombineEmptyState';
import { CorrelationList } from './components/CorrelationList';
import { CorrelationSheet } from './components/CorrelationSheet';
import { MetricChips } from './components/MetricChips';
import { MetricPickerSheet } from './components/MetricPickerSheet';
import { OperationSelector } from './components/OperationSelector';
import { SavedChartList } from './components/SavedChartList';
import { useStyles } from './styles/CombineScreen.styles';
import { useCombineViewModel } from './viewmodel/useCombineViewModel';

export function CombineScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewModel = useCombineViewModel();
  const { combination, selectedMetrics, hasChart, isSaved, updateCombination } = viewModel;

  if (!viewModel.hasEnoughMetrics) {
    return (
      <Screen type="tab" title={t('combine.title')}>
        <CombineEmptyState
          onlyMetric={viewModel.activeMetrics[0]}
          onCreateMetric={viewModel.createMetric}
          onBrowsePresets={viewModel.browsePresets}
        />
      </Screen>
    );
  }

  const saveButton = hasChart && (
    <IconButton
      icon={isSaved ? 'bookmark-check' : 'bookmark-plus-outline'}
      color={isSaved ? 'primary' : 'text'}
      label={t(isSaved ? 'combine.saved.remove' : 'combine.saved.create')}
      onPress={viewModel.toggleSaved}
    />
  );

  return (
    <Screen
      type="tab"
      title={t('combine.title')}
      actions={saveButton}
      scrollViewRef={viewModel.scrollViewRef}
    >
      <View style={styles.group}>
        <MetricChips
          metrics={selectedMetrics}
          onRemove={viewModel.toggleMetric}
          onAdd={() => viewModel.metricSheet.open()}
        />
        <OperationSelector
          metrics={selectedMetrics}
          operation={combination.operation}
          onChange={operation => updateCombination({ operation })}
        />
      </View>
      {hasChart ? (
        <View style={styles.group}>
          <CombinedChart combination={combination} histories={viewModel.histories} />
          <CombinationOptions combination={combination} onChange={updateCombination} />
        </View>
      ) : (
        <ChartPlaceholder selectedMetric={selectedMetrics[0]} />
      )}
      <CorrelationList
        report={viewModel.correlationReport}
        onOpen={viewModel.correlationSheet.open}
      />
      <SavedChartList
        charts={viewModel.savedCharts}
        onOpen={viewModel.openSavedChart}
        onDelete={viewModel.deleteSavedChart}
      />
      <MetricPickerSheet
        sheet={viewModel.metricSheet}
        metrics={viewModel.activeMetrics}
        selectedIds={combination.metricIds}
        onToggle={viewModel.toggleMetric}
      />
      <CorrelationSheet sheet={viewModel.correlationSheet} />
    </Screen>
  );
}
