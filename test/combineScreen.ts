import { screen } from '@testing-library/react-native';
import type { RecordSet } from '../src/models/recordSet';
import { advanceTime, renderApp } from './renderApp';

const SHEET_ANIMATION_MS = 500;

/** Opens the Combine tab and waits for the correlation search. */
export async function renderCombineScreen(records: Partial<RecordSet>) {
  const app = await renderApp({ records });
  const { user } = app;
  await user.press(screen.getByRole('tab', { name: 'Combine' }));
  await advanceTime(0);

  async function pressButton(name: string | RegExp) {
    await user.press(screen.getByRole('button', { name }));
    await advanceTime(SHEET_ANIMATION_MS);
  }

  async function toggleMetrics(...names: string[]) {
    await pressButton('Add metric');
    for (const name of names) {
      await user.press(screen.getByRole('checkbox', { name }));
    }
    await pressButton('Done');
  }

  return {
    ...app,
    pressButton,
    toggleMetrics,
    selectOption: (name: string) => user.press(screen.getByRole('radio', { name })),
  };
}
