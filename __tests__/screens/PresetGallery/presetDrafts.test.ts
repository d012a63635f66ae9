import { createNumberFormatter } from '../../../src/i18n/numberFormatter';
import { CATEGORIES } from '../../../src/models/metric';
import { PRESETS } from '../../../src/models/presets/catalog';
import { createNewMetricDraft } from '../../../src/screens/MetricEditor/services/metricDraft';
import { parseMetricDraft } from '../../../src/screens/MetricEditor/services/parseMetricDraft';
import { GERMAN_LOCALE } from '../../../test/locales';

const formatter = createNumberFormatter(GERMAN_LOCALE);

it('saves every field of every preset when its draft is unchanged', () => {
  PRESETS.forEach(({ id: presetId, ...expectedFields }) => {
    const draft = createNewMetricDraft({ presetId }, [], formatter);

    const { fields, errors } = parseMetricDraft(draft, CATEGORIES, formatter);

    expect(fields).toMatchObject({ ...expectedFields, presetId });
    expect(errors).toEqual({});
  });
});
