import { screen } from '@testing-library/react-native';
import { buildEntry, buildMetric } from './builders';
import { renderApp, type AppOptions } from './renderApp';

export const water = buildMetric({ name: 'Water', unit: 'ml', order: 0 });
export const mood = buildMetric({ name: 'Mood', kind: 'rating', order: 1 });

const records = {
  metrics: [water, mood],
  entries: [
    { metricId: water.id, timestamp: '2025-06-15T10:00:00.000Z', value1: 100 },
    { metricId: water.id, timestamp: '2026-06-29T10:00:00.000Z', value1: 200 },
    { metricId: mood.id, timestamp: '2026-06-30T11:00:00.000Z', value1: 4, note: 'At the Café' },
    { metricId: water.id, timestamp: '2026-06-30T12:00:00.000Z', value1: 300 },
  ].map(buildEntry),
};

/** Starts the app on the Journal tab, by default with four entries of Water and Mood. */
export async function renderJournal(options?: AppOptions) {
  const app = await renderApp({ records, ...options });
  await app.user.press(screen.getByRole('tab', { name: 'Journal' }));
  return app;
}

/** Returns the value of each Water and Mood row, in order. */
export function listRowValues(): string[] {
  return screen
    .queryAllByLabelText(/^(Water|Mood), /)
    .map(({ props }) => props.accessibilityLabel.split(', ')[1]);
}
