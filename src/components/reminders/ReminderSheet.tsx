import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ReminderTimeButton } from './ReminderTimeButton';
import { RepeatFields } from './RepeatFields';
import { useStyles } from './styles/ReminderSheet.styles';
import type { ReminderEditor } from './useReminderEditor';

export function ReminderSheet({ editor }: { editor: ReminderEditor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sheet, draft, isNew, isValid, updateDraft, saveReminder, removeReminder } = editor;

  return (
    <BottomSheet
      sheet={sheet}
      title={t(isNew ? 'reminders.newTitle' : 'reminders.editTitle')}
      footer={
        <View style={styles.actions}>
          {!isNew && (
            <Button
              variant="secondary"
              label={t('reminders.remove')}
              onPress={removeReminder}
              style={styles.action}
            />
          )}
          <Button
            label={t('reminders.save')}
            disabled={!isValid}
            onPress={saveReminder}
            style={styles.action}
          />
        </View>
      }
    >
      <ReminderTimeButton time={draft.time} onChange={time => updateDraft({ time })} />
      <RepeatFields draft={draft} isValid={isValid} onChange={updateDraft} />
    </BottomSheet>
  );
}
