import { useState } from 'react';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { useEditorExit } from '../../../hooks/useEditorExit';
import { useFormatter } from '../../../hooks/useFormatter';
import { MAX_METRIC_COUNT } from '../../../models/limits';
import { useAppNavigation, useAppRoute } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectMetrics } from '../../../store/selectors/metricSelectors';
import type { EditRefusal } from '../../../store/thunks/editResult';
import { createMetric, updateMetric } from '../../../store/thunks/metricThunks';
import { useMetricForm } from './useMetricForm';

export function useMetricEditorViewModel() {
  const { params } = useAppRoute<'MetricEditor'>();
  const { metricId } = params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { haptics } = useDeviceServices();
  const { formatRefusal } = useFormatter();
  const form = useMetricForm(params);
  const { guard, hasExited, exitEditor } = useEditorExit(form.hasChanges);
  const isNew = metricId === undefined;
  const isAtLimit = useAppSelector(state => selectMetrics(state).length >= MAX_METRIC_COUNT);
  // The limit is shown from the start, before the user fills in the form.
  const [refusal, setRefusal] = useState<EditRefusal | undefined>(
    isNew && isAtLimit ? 'metricLimit' : undefined,
  );

  /** Also removes Preset Gallery from the stack, so that Back leads to the home screen. */
  function openNewMetric(newMetricId: string) {
    navigation.popTo('Tabs', { screen: 'Metrics' });
    navigation.push('MetricDetail', { metricId: newMetricId });
  }

  function saveMetric() {
    if (hasExited()) {
      return;
    }
    if (!form.submitForm()) {
      haptics.playFeedback('error');
      return;
    }
    const result = dispatch(
      isNew ? createMetric(form.fields) : updateMetric(metricId, form.fields),
    );
    haptics.playFeedback(result.refusal ? 'error' : 'success');
    setRefusal(result.refusal);
    if (result.record) {
      exitEditor(isNew ? () => openNewMetric(result.record.id) : navigation.goBack);
    }
  }

  return { form, guard, isNew, refusalText: refusal && formatRefusal(refusal), saveMetric };
}
