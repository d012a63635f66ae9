import { useTranslation } from 'react-i18next';
import { parseClockTime } from '../../analytics/reminders/clockTime';
import { useCalendar } from '../../hooks/useCalendar';
import { useFormatter } from '../../hooks/useFormatter';
import { MAX_REMINDER_COUNT } from '../../models/limits';
import type { Reminder } from '../../models/metric';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { formatRepeat } from './formatRepeat';
import { PermissionNotice } from './PermissionNotice';
import { ReminderSheet } from './ReminderSheet';
import { useReminderEditor } from './useReminderEditor';

interface RemindersFieldProps {
  reminders: Reminder[];
  onChange(reminders: Reminder[]): void;
}

export function RemindersField({ reminders, onChange }: RemindersFieldProps) {
  const { t } = useTranslation();
  const { weekStart } = useCalendar();
  const formatter = useFormatter();
  const editor = useReminderEditor(reminders, onChange);
  const { isDenied, enableNotifications } = editor.permission;
  const isAtLimit = reminders.length >= MAX_REMINDER_COUNT;

  return (
    <Section title={t('reminders.title')}>
      {isDenied && reminders.length > 0 && <PermissionNotice onEnable={enableNotifications} />}
      <ListGroup>
        {reminders.map((reminder, index) => (
          <ListRow
            key={index}
            hasChevron
            icon={isDenied ? 'bell-off-outline' : 'bell-outline'}
            title={formatter.formatClockTime(...parseClockTime(reminder.time))}
            subtitle={formatRepeat(reminder, weekStart, formatter)}
            onPress={() => editor.openSheet(index)}
          />
        ))}
        <ListRow
          leading={<Icon name="plus" color={isAtLimit ? 'textSecondary' : 'primary'} />}
          title={t('reminders.add')}
          subtitle={isAtLimit ? t('reminders.limit', { maximum: MAX_REMINDER_COUNT }) : undefined}
          disabled={isAtLimit}
          onPress={() => editor.openSheet()}
        />
      </ListGroup>
      <ReminderSheet editor={editor} />
    </Section>
  );
}
