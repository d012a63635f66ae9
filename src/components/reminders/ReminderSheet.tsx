import { useTranslation } from 'react-i18next';
import { MAX_REMINDER_INTERVAL_DAYS } from '../../models/limits';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { HelperText } from '../HelperText';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { WeekdaySelector } from '../WeekdaySelector';
import { REPEAT_MODES } from './reminderDraft';
import { ReminderTimeButton } from './ReminderTimeButton';
import type { ReminderEditor } from './useReminderEditor';

export function ReminderSheet({ editor }: { editor: ReminderEditor }) {
  const { t } = useTranslation();
  const { sheet, draft, isNew, isValid, updateDraft, saveReminder, removeReminder } = editor;

  const footer = (
    <>
      <Button label={t('reminders.save')} disabled={!isValid} onPress={saveReminder} />
      {!isNew && (
        <Button variant="secondary" label={t('reminders.remove')} onPress={removeReminder} />
      )}
    </>
  );

  return (
    <BottomSheet
      sheet={sheet}
      title={t(isNew ? 'reminders.newTitle' : 'reminders.editTitle')}
      footer={footer}
    >
      <ReminderTimeButton time={draft.time} onChange={time => updateDraft({ time })} />
      <SegmentedControl
        label={t('reminders.repeat')}
        options={REPEAT_MODES.map(mode => ({ value: mode, label: t(`reminders.${mode}.label`) }))}
        value={draft.repeatMode}
        onChange={repeatMode => updateDraft({ repeatMode })}
      />
      {draft.repeatMode === 'weekdays' ? (
        <WeekdaySelector
          weekdays={draft.weekdays}
          onChange={weekdays => updateDraft({ weekdays })}
        />
      ) : (
        <TextField
          selectTextOnFocus
          label={t('reminders.interval.field')}
          inputMode="numeric"
          value={draft.intervalText}
          onChangeText={intervalText => updateDraft({ intervalText })}
        />
      )}
      {isValid ? (
        <HelperText text={t(`reminders.${draft.repeatMode}.hint`)} />
      ) : (
        <HelperText
          type="error"
          text={t(`reminders.${draft.repeatMode}.error`, { maximum: MAX_REMINDER_INTERVAL_DAYS })}
        />
      )}
    </BottomSheet>
  );
}
