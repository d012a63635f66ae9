import isEmpty from 'lodash/isEmpty';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { getEntryDay } from '../../../analytics/calendar';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useEntryDeletion } from '../../../hooks/useEntryDeletion';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch } from '../../../store/hooks';
import type { EditRefusal } from '../../../store/thunks/editResult';
import { createEntry, updateEntry } from '../../../store/thunks/entryThunks';
import type { EntryErrors } from '../services/entryErrors';
import { listRecentValues } from '../services/suggestions';
import { useEntryForm } from './useEntryForm';
import type { EntrySource } from './useEntrySource';
import { useNoteFocus } from './useNoteFocus';
import { useTimeControls } from './useTimeControls';
import { useTimer } from './useTimer';
import { useValueHint } from './useValueHint';
import { useValueInputs } from './useValueInputs';

export function useEntryEditorViewModel(source: EntrySource) {
  const { history, entry } = source;
  const { metric, calendar } = history;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useDeviceServices();
  const { formatRefusal, formatRelativeDay } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const deleteWithUndo = useEntryDeletion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [refusal, setRefusal] = useState<EditRefusal>();

  const form = useEntryForm(source);
  const entryDay = getEntryDay(calendar, form.fields, metric.dayAttribution);
  const inputs = useValueInputs(form, metric);
  const timeControls = useTimeControls(form);
  const timer = useTimer(form, source);
  const hint = useValueHint(form, source, entryDay);
  const noteFocus = useNoteFocus();
  const { guard, hasExited, exitEditor } = useEditorExit(form.hasChanges);

  function scrollToError(errors: EntryErrors) {
    if (errors.value1) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    } else {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  function saveEntry() {
    if (hasExited()) {
      return;
    }
    const errors = form.submitForm();
    if (!isEmpty(errors)) {
      haptics.playFeedback('error');
      scrollToError(errors);
      return;
    }
    const result = dispatch(
      entry ? updateEntry(entry, form.fields) : createEntry(metric.id, form.fields),
    );
    haptics.playFeedback(result.refusal ? 'error' : 'success');
    if (result.refusal) {
      setRefusal(result.refusal);
      return;
    }
    timer.removeStoppedTimer();
    exitEditor(navigation.goBack);
    // The previous screen may show no change for an entry on another day.
    if (!entry && entryDay !== calendar.today) {
      const day = formatRelativeDay(entryDay, calendar.today);
      showSnackbar({ text: t('entryEditor.savedForDay', { day }) });
    }
  }

  function deleteEntry() {
    if (entry && !hasExited()) {
      exitEditor(navigation.goBack);
      deleteWithUndo(entry);
    }
  }

  function discardChanges() {
    timer.removeStoppedTimer();
    guard.discardChanges();
  }

  return {
    metric,
    form,
    inputs,
    timeControls,
    timer,
    hint,
    scrollViewRef,
    noteInputProps: noteFocus.inputProps,
    guard: { ...guard, discardChanges },
    recentValues: listRecentValues(history.entries),
    refusalText: refusal && formatRefusal(refusal),
    isNew: !entry,
    isPadVisible: inputs.activeInput !== undefined && !noteFocus.isFocused,
    saveEntry,
    deleteEntry,
  };
}

export interface EntryEditorProps {
  viewModel: ReturnType<typeof useEntryEditorViewModel>;
}
