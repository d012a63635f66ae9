import { useTranslation } from 'react-i18next';
import type { MetricHistory } from '../../analytics/history';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardSheet } from '../../components/DiscardSheet';
import { HelperText } from '../../components/HelperText';
import { IconButton } from '../../components/IconButton';
import { RangeSelector } from '../../components/RangeSelector';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { BinsSection } from './components/BinsSection';
import { ChartPreview } from './components/ChartPreview';
import { FiltersSection } from './components/FiltersSection';
import { GroupingSection } from './components/GroupingSection';
import { OptionsSection } from './components/OptionsSection';
import { TypeSection } from './components/TypeSection';
import { ValueSection } from './components/ValueSection';
import { useChartSettingsViewModel, useRouteHistory } from './viewmodel/useChartSettingsViewModel';

function ChartEditor({ history }: { history: MetricHistory }) {
  const { t } = useTranslation();
  const {
    form,
    previewOptions,
    filterScroll,
    isNew,
    guard,
    deleteSheet,
    saveChart,
    confirmDelete,
  } = useChartSettingsViewModel(history.metric);
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('chartSettings.delete.label')}
      onPress={() => deleteSheet.open()}
    />
  );
  return (
    <>
      <Screen
        type="modal"
        title={t(isNew ? 'chartSettings.newTitle' : 'chartSettings.title')}
        actions={isNew ? undefined : deleteButton}
        pinnedContent={<ChartPreview history={history} options={previewOptions} />}
        footer={<Button label={t('chartSettings.save')} onPress={saveChart} />}
        scrollViewRef={filterScroll.scrollViewRef}
      >
        <TypeSection form={form} />
        <ValueSection form={form} />
        <Section title={t('common.range.title')}>
          <RangeSelector range={form.draft.range} onChange={range => form.updateDraft({ range })} />
        </Section>
        <GroupingSection form={form} />
        {form.options.type === 'histogram' && <BinsSection form={form} />}
        <FiltersSection form={form} scroll={filterScroll} />
        <OptionsSection form={form} />
      </Screen>
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('chartSettings.delete.title')}
        message={t('chartSettings.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDelete}
      />
      <DiscardSheet guard={guard} />
    </>
  );
}

export function ChartSettingsScreen() {
  const { t } = useTranslation();
  const history = useRouteHistory();
  if (!history) {
    return (
      <Screen type="modal" title={t('chartSettings.title')}>
        <HelperText text={t('common.refusal.notFound')} />
      </Screen>
    );
  }
  return <ChartEditor history={history} />;
}
