import { screen } from '@testing-library/react-native';
import { buildMetric, TEST_NOW } from '../../../test/builders';
import { pickTime, resumeApp } from '../../../test/deviceEvents';
import { openMetricEditor, replaceText } from '../../../test/editors';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { AMERICAN_LOCALE } from '../../../test/locales';
import { advanceTime } from '../../../test/renderApp';

async function openReminders(reminders, options = {}) {
  const metric = buildMetric({ reminders });
  const editor = await openMetricEditor(
    { metricId: metric.id },
    { ...options, records: { metrics: [metric] } },
  );
  return {
    ...editor,
    notifications: editor.services.notifications,
    toggleWeekday: name => editor.user.press(screen.getByRole('checkbox', { name })),
    async closeSheetWith(buttonName) {
      await editor.pressButton(buttonName);
      await advanceTime(500);
    },
    async saveReminders() {
      const [savedMetric] = await editor.saveMetric();
      return savedMetric.reminders;
    },
  };
}

describe('the list', () => {
  it.each([
    [{}, 'Every day'],
    [{ weekdays: [0, 1, 3] }, 'Mon, Wed, Sun'],
    [{ intervalDays: 1 }, '1 day after the last entry'],
    [{ intervalDays: 14 }, '14 days after the last entry'],
  ])('describes %j as "%s"', async (fields, expectedText) => {
    await openReminders([{ time: '20:00', ...fields }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the 12-hour clock of the device', async () => {
    await openReminders([{ time: '20:05' }], { services: createFakeServices(AMERICAN_LOCALE) });

    expect(screen.getByText(/^8:05\sPM$/)).toBeOnTheScreen();
  });

  it('disables adding an eleventh reminder', async () => {
    await openReminders(Array.from({ length: 10 }, (_, index) => ({ time: `1${index}:00` })));

    expect(screen.getByRole('button', { name: /up to 10 reminders/ })).toBeDisabled();
  });
});

describe('the sheet', () => {
  it('adds a daily reminder at the picked time', async () => {
    const editor = await openReminders();

    await editor.pressButton('Add reminder');
    await editor.pressButton(/^Change time/);
    await pickTime('07:45');
    await editor.closeSheetWith('Set reminder');

    expect(await editor.saveReminders()).toEqual([{ time: '07:45' }]);
  });

  it('suggests an unused time for a further reminder', async () => {
    const editor = await openReminders([{ time: '20:00' }]);

    await editor.pressButton('Add reminder');
    await editor.closeSheetWith('Set reminder');

    expect(await editor.saveReminders()).toEqual([{ time: '09:00' }, { time: '20:00' }]);
  });

  it('changes the weekdays of a reminder', async () => {
    const editor = await openReminders([{ time: '20:00' }]);

    await editor.pressButton(/20:00/);
    await editor.toggleWeekday('Sunday');
    await editor.closeSheetWith('Set reminder');

    expect(await editor.saveReminders()).toEqual([{ time: '20:00', weekdays: [1, 2, 3, 4, 5, 6] }]);
  });

  it('replaces weekdays with intervalDays', async () => {
    const editor = await openReminders([{ time: '20:00', weekdays: [1] }]);

    await editor.pressButton(/20:00/);
    await editor.selectOption('After last entry');
    replaceText('Days after the last entry', ' 14 ');
    await editor.closeSheetWith('Set reminder');

    expect(await editor.saveReminders()).toEqual([{ time: '20:00', intervalDays: 14 }]);
  });

  it('merges a reminder that equals another', async () => {
    const editor = await openReminders([{ time: '12:00' }, { time: '20:00' }]);

    await editor.pressButton(/20:00/);
    await editor.pressButton(/^Change time/);
    await pickTime('12:00');
    await editor.closeSheetWith('Set reminder');

    expect(await editor.saveReminders()).toEqual([{ time: '12:00' }]);
  });

  it('removes one reminder when Remove is pressed twice', async () => {
    const editor = await openReminders([{ time: '12:00' }, { time: '20:00' }]);

    await editor.pressButton(/12:00/);
    await editor.pressButton('Remove');
    await editor.closeSheetWith('Remove');

    expect(await editor.saveReminders()).toEqual([{ time: '20:00' }]);
  });

  it('rejects a reminder without weekdays', async () => {
    const editor = await openReminders([{ time: '20:00', weekdays: [1] }]);

    await editor.pressButton(/20:00/);
    await editor.toggleWeekday('Monday');

    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set reminder' })).toBeDisabled();
  });

  it.each(['', '0', '366', '1.5', 'ten'])('rejects the interval "%s"', async intervalText => {
    const editor = await openReminders([{ time: '20:00', intervalDays: 7 }]);

    await editor.pressButton(/20:00/);
    replaceText('Days after the last entry', intervalText);

    expect(screen.getByText('Enter a whole number of days, 1–365')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set reminder' })).toBeDisabled();
  });
});

describe('the notification permission', () => {
  it('is not requested before a reminder is set', async () => {
    const editor = await openReminders();

    await editor.pressButton('Add reminder');

    expect(editor.notifications.isPermitted).toBe(false);
  });

  it('is requested when the first reminder is set', async () => {
    const editor = await openReminders();

    await editor.pressButton('Add reminder');
    await editor.closeSheetWith('Set reminder');

    expect(editor.notifications.isPermitted).toBe(true);
  });

  it('leads to the system settings after a refusal', async () => {
    const editor = await openReminders();
    editor.notifications.grantsPermission = false;
    await editor.pressButton('Add reminder');
    await editor.closeSheetWith('Set reminder');

    await editor.pressButton('Open settings');

    expect(editor.notifications.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on resume', async () => {
    const editor = await openReminders([{ time: '20:00' }]);
    const notice = screen.getByText('Notifications are off');

    editor.notifications.isPermitted = true;
    await resumeApp(TEST_NOW);

    expect(notice).not.toBeOnTheScreen();
  });
});
