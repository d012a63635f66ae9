import { screen } from '@testing-library/react-native';
import { selectMetrics } from '../../../src/store/selectors/metricSelectors';
import { buildMetric } from '../../../test/builders';
import { openScreen, renderApp } from '../../../test/renderApp';

async function openGallery(options) {
  const app = await renderApp(options);
  await openScreen('PresetGallery');
  return app;
}

async function searchPresets(query) {
  const app = await openGallery();
  await app.user.paste(screen.getByLabelText('Search presets'), query);
  return app;
}

function listPresetNames() {
  return screen
    .queryAllByRole('button', { name: /, / })
    .map(card => card.props.accessibilityLabel.split(', ')[0]);
}

describe('browsing', () => {
  it('starts with the Mood category', async () => {
    await openGallery();

    expect(screen.getByRole('heading', { name: 'Mood' })).toBeOnTheScreen();
    expect(listPresetNames().slice(0, 4)).toEqual(['Mood', 'Energy', 'Gratitude', 'Worry']);
  });

  it('shows only the selected category', async () => {
    const { user } = await openGallery();

    await user.press(screen.getByRole('radio', { name: 'Gardening' }));

    expect(listPresetNames()[0]).toBe('Watered plants');
    expect(screen.queryByRole('heading', { name: 'Mood' })).not.toBeOnTheScreen();
  });

  it('marks a preset that a metric was created from', async () => {
    await openGallery({ records: { metrics: [buildMetric({ presetId: 'energy' })] } });

    expect(screen.getByRole('button', { name: /Added$/ })).toHaveTextContent(/Energy/);
  });

  it.each([
    ['Mood', 'Rating 1–5'],
    ['Worry', 'Event'],
    ['Gratitude', 'Yes or no · every day'],
    ['Water', 'At least 2,000 ml a day'],
    ['Sleep', 'Duration and quality'],
    ['Blood pressure', 'Two values · mmHg'],
    ['Weight', 'Number · kg'],
    ['Cigarettes', 'Habit to quit'],
  ])('describes %s as "%s"', async (name, description) => {
    await searchPresets(name);

    expect(screen.getByRole('button', { name: `${name}, ${description}` })).toBeOnTheScreen();
  });

  it('opens a preset in Metric Editor without saving it', async () => {
    const { user, store } = await openGallery();

    await user.press(screen.getByRole('button', { name: /^Energy/ }));

    expect(await screen.findByDisplayValue('Energy')).toBeOnTheScreen();
    expect(selectMetrics(store.getState())).toEqual([]);
  });
});

describe('search', () => {
  it.each([
    ['ignores case, accents and outer spaces', ' YÓGA ', ['Yoga']],
    ['matches only the start of a word', 'run', ['Running']],
    ['matches words in any order', 'sugar blood', ['Blood sugar']],
    ['treats a hyphen as a space', 'push ups', ['Push-ups']],
    ['matches a keyword', 'smoking', ['Cigarettes']],
  ])('%s', async (_, query, expectedNames) => {
    await searchPresets(query);

    expect(listPresetNames()).toEqual(expectedNames);
  });

  it('offers to create a metric named after a query without results', async () => {
    const { user } = await searchPresets('kayaking ');

    await user.press(screen.getByRole('button', { name: 'Create “Kayaking”' }));

    expect(await screen.findByDisplayValue('Kayaking')).toBeOnTheScreen();
  });

  it('offers all categories when only another one matches', async () => {
    const { user } = await searchPresets('yoga');
    await user.press(screen.getByRole('radio', { name: 'Finance' }));

    await user.press(screen.getByRole('button', { name: 'Search all categories' }));

    expect(listPresetNames()).toEqual(['Yoga']);
  });
});
