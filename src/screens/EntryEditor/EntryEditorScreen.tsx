import { useTranslation } from 'react-i18next';
import { DateTimePickerSheet } from '../../components/DateTimePickerSheet';
import { DiscardSheet } from '../../components/DiscardSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { DurationModeSelector } from './components/DurationModeSelector';
import { EntryFooter } from './components/EntryFooter';
import { FirstValue } from './components/FirstValue';
import { FirstValueOptions } from './components/FirstValueOptions';
import { NoteField } from './components/NoteField';
import { RangeFields } from './components/RangeFields';
import { SecondValue } from './components/SecondValue';
import { TimeFields } from './components/TimeFields';
import { Timer } from './components/Timer';
import { useEntryEditorViewModel } from './viewmodel/useEntryEditorViewModel';
import { useEntrySource, type EntrySource } from './viewmodel/useEntrySource';

function EntryEditor({ source }: { source: EntrySource }) {
  const { t } = useTranslation();
  const viewModel = useEntryEditorViewModel(source);
  const { durationMode } = viewModel.form;
  const isRange = durationMode === 'range';
  return (
    <>
      <Screen
        type="modal"
        title={viewModel.metric.name}
        scrollViewRef={viewModel.scrollViewRef}
        actions={
          !viewModel.isNew && (
            <IconButton
              icon="trash-can-outline"
              label={t('entryEditor.delete')}
              onPress={viewModel.deleteEntry}
            />
          )
        }
        footer={<EntryFooter viewModel={viewModel} />}
      >
        {durationMode && <DurationModeSelector viewModel={viewModel} />}
        {durationMode === 'timer' ? (
          <Timer viewModel={viewModel} />
        ) : (
          <>
            <FirstValue viewModel={viewModel} />
            {isRange ? (
              <RangeFields viewModel={viewModel} />
            ) : (
              <FirstValueOptions viewModel={viewModel} />
            )}
            {viewModel.metric.value2Kind && <SecondValue viewModel={viewModel} />}
            {!isRange && <TimeFields viewModel={viewModel} />}
            <NoteField viewModel={viewModel} />
          </>
        )}
      </Screen>
      <DateTimePickerSheet sheet={viewModel.timeControls.pickerSheet} />
      <DiscardSheet guard={viewModel.guard} />
    </>
  );
}

export function EntryEditorScreen() {
  const { t } = useTranslation();
  const source = useEntrySource();
  if (source) {
    return <EntryEditor key={source.entry?.id ?? source.history.metric.id} source={source} />;
  }
  return (
    <Screen type="modal" title={t('entryEditor.notFound.screenTitle')}>
      <EmptyState
        icon="trash-can-outline"
        title={t('entryEditor.notFound.title')}
        message={t('common.refusal.notFound')}
      />
    </Screen>
  );
}
