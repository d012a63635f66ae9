import { screen } from '@testing-library/react-native';
import { selectActiveMetrics } from '../../../src/store/selectors/metricSelectors';
import { selectSettings } from '../../../src/store/slices/settingsSlice';
import { buildMetric } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

describe('SettingsScreen', () => {
  it('applies the dark theme', async () => {
    const { user } = await openSettings();

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#f3f4f6' });
  });

  it('passes the theme to native views', async () => {
    const { user, services } = await openSettings();

    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(services.systemInterface.setTheme).toHaveBeenLastCalledWith('dark');
  });

  it.each([
    ['Week starts on', 'Sunday', { weekStart: 0 }],
    ['Day starts at', /3:00/, { dayStartHour: 3 }],
    ['Default date range', '1 year', { defaultRange: '1y' }],
  ])('stores the choice for "%s"', async (rowName, optionName, expected) => {
    const { user, store } = await openSettings();

    await user.press(screen.getByRole('button', { name: rowName }));
    await user.press(screen.getByRole('radio', { name: optionName }));

    expect(selectSettings(store.getState())).toMatchObject(expected);
  });

  it('shows the last server save time', async () => {
    await openSettings({ settings: { lastServerSaveAt: '2026-06-29T20:02:00.000Z' } });

    expect(screen.getByText('Last saved: Yesterday at 20:02')).toBeOnTheScreen();
  });

  it('restores an archived metric', async () => {
    const { user, store } = await openSettings({
      records: { metrics: [buildMetric({ archived: true })] },
    });

    await user.press(screen.getByRole('button', { name: 'Archived metrics' }));
    await user.press(screen.getByRole('button', { name: 'Restore Water' }));

    expect(selectActiveMetrics(store.getState())).toMatchObject([{ name: 'Water' }]);
  });
});
