import { METRIC_COLOURS } from '../../../src/models/metric';
import { assignSeriesColours } from '../../../src/screens/Combine/services/seriesColours';
import { buildMetric } from '../../../test/builders';

describe('assignSeriesColours', () => {
  it('replaces a repeated colour with one that no metric uses', () => {
    const { blue, amber, green, pink } = METRIC_COLOURS;
    const metrics = [blue, blue, amber, blue].map(colour => buildMetric({ colour }));

    expect(assignSeriesColours(metrics)).toEqual([blue, green, amber, pink]);
  });

  it('replaces a colour that is similar to an earlier one', () => {
    const { violet, indigo, amber } = METRIC_COLOURS;
    const metrics = [violet, indigo].map(colour => buildMetric({ colour }));

    expect(assignSeriesColours(metrics)).toEqual([violet, amber]);
  });
});
