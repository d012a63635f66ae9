import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { resolveChartOptions } from '../../../analytics/charts/availability';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ChartOptions, ChartType, Grouping } from '../../../models/chartConfig';
import { getMeasurement, type ValueField } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';
import {
  createChartDraft,
  FILTER_BOUNDS,
  suggestGrouping,
  type BoundTexts,
  type ChartDraft,
  type FilterBound,
} from '../services/chartDraft';
import { parseChartDraft } from '../services/parseChartDraft';

export function useChartForm(metric: Metric, initialOptions: ChartOptions) {
  const formatter = useFormatter();
  const [initialDraft] = useState(() =>
    createChartDraft(metric, resolveChartOptions(metric, initialOptions), formatter),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [selectedGrouping, setSelectedGrouping] = useState<Grouping>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsByBound = useRef<Partial<Record<FilterBound, TextInput | null>>>({});

  const { options, errors } = useMemo(
    () => parseChartDraft(metric, draft, formatter),
    [metric, draft, formatter],
  );
  const measurement = getMeasurement(metric, options.valueField);
  const bounds = draft.boundsByField[options.valueField];

  function updateDraft(changes: Partial<ChartDraft>) {
    setDraft(previousDraft => ({ ...previousDraft, ...changes }));
  }

  return {
    metric,
    measurement,
    draft,
    bounds,
    options,
    errors,
    hasChanges: !isEqual(draft, initialDraft),
    isRejected: isSubmitted && !isEmpty(errors),
    updateDraft,
    /** Also changes the grouping, unless the user has selected one. */
    selectType(type: ChartType) {
      const grouping = selectedGrouping ?? suggestGrouping(type, measurement, initialDraft);
      updateDraft({ type, grouping });
    },
    selectGrouping(grouping: Grouping) {
      setSelectedGrouping(grouping);
      updateDraft({ grouping });
    },
    selectValueField(valueField: ValueField) {
      updateDraft({ valueField, aggregate: getMeasurement(metric, valueField).aggregate });
    },
    updateBounds(changes: Partial<BoundTexts>) {
      updateDraft({
        boundsByField: { ...draft.boundsByField, [options.valueField]: { ...bounds, ...changes } },
      });
    },
    /** Returns the ref for the input that submitForm focuses when bound is invalid. */
    registerInput: (bound: FilterBound) => (input: TextInput | null) => {
      inputsByBound.current[bound] = input;
    },
    /** Returns whether the form is valid. */
    submitForm(): boolean {
      setIsSubmitted(true);
      const invalidBound = FILTER_BOUNDS.find(bound => bound in errors);
      if (invalidBound) {
        inputsByBound.current[invalidBound]?.focus();
      }
      return isEmpty(errors);
    },
  };
}

export interface ChartFormProps {
  form: ReturnType<typeof useChartForm>;
}
