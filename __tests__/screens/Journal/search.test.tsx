import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { lightTheme } from '../../../src/theme';
import { fireAccessibilityAction } from '../../../test/fireAccessibilityAction';
import { listRowValues, renderJournal } from '../../../test/journal';

async function searchJournal(query) {
  const app = await renderJournal();
  await app.user.press(screen.getByLabelText('Search notes and metrics'));
  await app.user.paste(screen.getByRole('searchbox'), query);
  await screen.findByText(/^\d+ entr(y|ies) found$/);
  return app;
}

describe('Journal search', () => {
  it('finds a note regardless of case and accents', async () => {
    await searchJournal('CAFE');

    expect(listRowValues()).toEqual(['4 / 5']);
  });

  it('highlights the matching word', async () => {
    await searchJournal('caf');

    expect(screen.getByText('Café')).toHaveStyle({ color: lightTheme.colors.primary });
  });

  it('counts the entries that match by metric name', async () => {
    await searchJournal('wat');

    expect(screen.getByText('3 entries found')).toBeOnTheScreen();
  });

  it('names a query that matches nothing', async () => {
    await searchJournal('zeppelin');

    expect(screen.getByText(/No note or metric name matches “zeppelin”/)).toBeOnTheScreen();
  });

  it('closes on the back button of Android', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await searchJournal('water');
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Show month calendar')).toBeOnTheScreen();
  });

  it('drops a deleted entry from the results', async () => {
    await searchJournal('water');

    fireAccessibilityAction(screen.getByLabelText(/^Water, 300 ml/), 'delete');
    await screen.findByText('2 entries found');

    expect(listRowValues()).toEqual(['200 ml', '100 ml']);
  });

  it('lists every entry again once it is closed', async () => {
    const { user } = await searchJournal('zeppelin');

    await user.press(screen.getByLabelText('Close search'));

    expect(listRowValues()).toHaveLength(4);
  });
});
