import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import { isValidValue1 } from '../../../models/entrySchema';
import { CATEGORIES, getGoal } from '../../../models/metric';
import { findPresetByName } from '../../../models/presets/catalog';
import type { RootStackParamList } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectEntries } from '../../../store/selectors/entrySelectors';
import { selectMetrics } from '../../../store/selectors/metricSelectors';
import {
  createNewMetricDraft,
  createSavedMetricDraft,
  type GoalDraft,
  type MetricDraft,
} from '../services/metricDraft';
import { parseMetricDraft, type MetricErrors } from '../services/parseMetricDraft';

export function useMetricForm({ metricId = '', ...prefill }: RootStackParamList['MetricEditor']) {
  const formatter = useFormatter();
  const metrics = useAppSelector(selectMetrics);
  const entries = useAppSelector(state => selectEntries(state, metricId));
  const savedMetric = metrics.find(metric => metric.id === metricId);
  const [initialDraft] = useState(() =>
    savedMetric
      ? createSavedMetricDraft(savedMetric, formatter)
      : createNewMetricDraft(prefill, metrics, formatter),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsByField = useRef<Partial<Record<string, TextInput | null>>>({});

  const categories = union(CATEGORIES, compact(metrics.map(metric => metric.category)));
  const { fields, errors } = parseMetricDraft(draft, categories, formatter);
  const visibleErrors: MetricErrors = isSubmitted ? errors : {};
  const goalDraft = draft.goalsByKind[draft.kind];
  const hasEntries = entries.length > 0;
  const hasValue2Entries = useMemo(
    () => entries.some(entry => entry.value2 !== undefined),
    [entries],
  );

  function updateDraft(changes: Partial<MetricDraft>) {
    setDraft(previousDraft => ({ ...previousDraft, ...changes }));
  }

  return {
    draft,
    goalDraft,
    fields,
    categories,
    errors: visibleErrors,
    hasChanges: !isEqual(draft, initialDraft),
    // A sync can merge a changed kind with entries of the previous kind, which must stay selectable.
    isKindLocked: hasEntries && isValidValue1(entries[0].value1, initialDraft.kind),
    isValue2Locked: initialDraft.hasValue2 && hasValue2Entries,
    willRecountStreaks: hasEntries && !isEqual(getGoal(fields), getGoal(savedMetric ?? {})),
    hasDuplicateName: metrics.some(
      ({ id, name }) => id !== metricId && name.toLowerCase() === fields.name.toLowerCase(),
    ),
    suggestedPreset: savedMetric || draft.presetId ? undefined : findPresetByName(draft.name),
    applyPreset(presetId: string) {
      setDraft({
        ...createNewMetricDraft({ presetId }, metrics, formatter),
        reminders: draft.reminders,
      });
    },
    updateDraft,
    updateGoal(changes: Partial<GoalDraft>) {
      updateDraft({
        goalsByKind: { ...draft.goalsByKind, [draft.kind]: { ...goalDraft, ...changes } },
      });
    },
    /** Returns the ref for the input that submitForm focuses when field is invalid. */
    registerInput: (field: keyof MetricErrors) => (input: TextInput | null) => {
      inputsByField.current[field] = input;
    },
    /** Shows the errors and returns whether the form is valid. */
    submitForm(): boolean {
      const [firstInvalidField] = Object.keys(errors);
      setIsSubmitted(true);
      inputsByField.current[firstInvalidField]?.focus();
      return firstInvalidField === undefined;
    },
  };
}

export interface MetricFormProps {
  form: ReturnType<typeof useMetricForm>;
}
