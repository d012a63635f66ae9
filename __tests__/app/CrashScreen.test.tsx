import { screen } from '@testing-library/react-native';
import { buildEntry, buildMetric } from '../../test/builders';
import { startApp } from '../../test/renderApp';

it('shows the crash screen when rendering throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const metric = buildMetric({ kind: 'unknown' });

  await startApp({
    records: { metrics: [metric], entries: [buildEntry({ metricId: metric.id, value1: 1 })] },
  });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
