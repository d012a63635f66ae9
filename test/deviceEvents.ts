import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Confirms the open date picker. date: YYYY-MM-DD. */
export async function pickDate(date: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('date picker'), date);
}

/** Confirms the open time picker. time: HH:mm. */
export async function pickTime(time: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('time picker'), time);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  const registrations = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => {
    registrations.filter(([type]) => type === 'change').forEach(([, listener]) => listener(status));
  });
}

/** Suspends the app, moves the clock without running timers, and resumes it. */
export async function resumeApp(now: string): Promise<void> {
  await setAppState('background');
  jest.setSystemTime(new Date(now));
  await setAppState('active');
}
