import { useTranslation } from 'react-i18next';
import { MAX_REMINDER_INTERVAL_DAYS } from '../../models/limits';
import { HelperText } from '../HelperText';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { WeekdaySelector } from '../WeekdaySelector';
import { REPEAT_MODES, type ReminderDraft } from './reminderDraft';

interface RepeatFieldsProps {
  draft: ReminderDraft;
  isValid: boolean;
  onChange(changes: Partial<ReminderDraft>): void;
}

export function RepeatFields({ draft, isValid, onChange }: RepeatFieldsProps) {
  const { t } = useTranslation();
  const error = isValid
    ? undefined
    : t(`reminders.${draft.repeatMode}.error`, { maximum: MAX_REMINDER_INTERVAL_DAYS });

  return (
    <>
      <SegmentedControl
        label={t('reminders.repeat')}
        options={REPEAT_MODES.map(mode => ({ value: mode, label: t(`reminders.${mode}.label`) }))}
        value={draft.repeatMode}
        onChange={repeatMode => onChange({ repeatMode })}
      />
      {draft.repeatMode === 'weekdays' ? (
        <>
          <WeekdaySelector
            weekdays={draft.weekdays}
            onChange={weekdays => onChange({ weekdays })}
          />
          {error !== undefined && <HelperText type="error" text={error} />}
        </>
      ) : (
        <TextField
          selectTextOnFocus
          label={t('reminders.interval.field')}
          inputMode="numeric"
          value={draft.intervalText}
          error={error}
          onChangeText={intervalText => onChange({ intervalText })}
        />
      )}
      {isValid && <HelperText text={t(`reminders.${draft.repeatMode}.hint`)} />}
    </>
  );
}
