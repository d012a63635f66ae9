import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { MAX_NAME_LENGTH } from '../../../models/limits';
import type { Category } from '../../../models/metric';
import { PRESETS } from '../../../models/presets/catalog';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveMetrics } from '../../../store/selectors/metricSelectors';
import { describePreset } from '../services/describePreset';
import { searchPresetItems } from '../services/presetRows';

export function usePresetGalleryViewModel() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const metrics = useAppSelector(selectActiveMetrics);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category>();

  const allItems = useMemo(
    () =>
      PRESETS.map(preset => ({
        preset,
        description: describePreset(preset, t, formatter),
        isAdded: metrics.some(metric => metric.presetId === preset.id),
      })),
    [t, formatter, metrics],
  );
  const matchingItems = useMemo(() => searchPresetItems(allItems, query), [allItems, query]);
  const items = useMemo(
    () => matchingItems.filter(({ preset }) => !category || preset.category === category),
    [matchingItems, category],
  );
  const newMetricName = truncate(upperFirst(query.trim()), {
    length: MAX_NAME_LENGTH,
    omission: '',
  });

  return {
    query,
    setQuery,
    category,
    setCategory,
    items,
    hasMatchInAnyCategory: matchingItems.length > 0,
    newMetricName,
    openPreset: (presetId: string) => navigation.navigate('MetricEditor', { presetId }),
    createMetric: () => navigation.navigate('MetricEditor', { name: newMetricName }),
  };
}
