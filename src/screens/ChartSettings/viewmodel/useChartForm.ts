import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';
import { resolveChartOptions } from '../../../analytics/charts/availability';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ChartOptions, ChartType, Grouping } from '../../../models/chartConfig';
import { getMeasurement, type ValueField } from '../../../models/measurement';
import type { Metric } from '../../../models/metric';
import {
  createChartDraft,
  suggestGrouping,
  type BoundTexts,
  type ChartDraft,
} from '../services/chartDraft';
import { parseChartDraft } from '../services/parseChartDraft';

export function useChartForm(metric: Metric, initialOptions: ChartOptions) {
  const formatter = useFormatter();
  const [initialDraft] = useState(() =>
    createChartDraft(metric, resolveChartOptions(metric, initialOptions), formatter),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [selectedGrouping, setSelectedGrouping] = useState<Grouping>();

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
  };
}

export interface ChartFormProps {
  form: ReturnType<typeof useChartForm>;
}
