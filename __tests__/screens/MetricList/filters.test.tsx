import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildMetric } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/renderApp';

const records = {
  metrics: [
    buildMetric({ name: 'Water', category: 'Health' }),
    buildMetric({ name: 'Café visits', category: 'Finance' }),
  ],
};

async function searchMetrics(query) {
  const { user } = await renderApp({ records });
  await user.press(screen.getByRole('button', { name: 'Search metrics' }));
  await user.paste(screen.getByRole('searchbox'), query);
}

describe('metric list filters', () => {
  it('shows only the selected category', async () => {
    const { user } = await renderApp({ records });

    await user.press(screen.getByRole('radio', { name: 'Finance' }));

    expect(screen.getByLabelText(/^Add entry/)).toHaveAccessibleName('Add entry to Café visits');
  });

  it('clears the category filter when the user starts a new metric', async () => {
    const { user } = await renderApp({ records });
    await user.press(screen.getByRole('radio', { name: 'Finance' }));

    await user.press(screen.getByRole('button', { name: 'New metric' }));
    await user.press(screen.getByRole('button', { name: 'Create metric' }));
    await advanceTime(500);
    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });

  it('searches without regard to case and accents', async () => {
    await searchMetrics('CAFE');

    expect(screen.getByLabelText(/^Add entry/)).toHaveAccessibleName('Add entry to Café visits');
  });

  it('closes the search on the back button of Android', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await searchMetrics('water');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  });

  it('offers to create a metric when nothing matches', async () => {
    await searchMetrics('Piano');

    expect(screen.getByRole('button', { name: 'Create metric' })).toBeOnTheScreen();
  });
});
