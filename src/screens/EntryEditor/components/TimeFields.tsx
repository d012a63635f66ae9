import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HelperText } from '../../../components/HelperText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { IconName } from '../../../models/icons';
import { useStyles } from '../styles/TimeFields.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import type { PickerButton } from '../viewmodel/useTimeControls';

function PickerField({
  icon,
  text,
  accessibilityLabel,
  showPicker,
}: PickerButton & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.field} onPress={showPicker}>
      <Icon name={icon} />
      <AppText style={styles.text}>{text}</AppText>
    </Touchable>
  );
}

export function TimeFields({ viewModel: { form, timeControls } }: EntryEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { dateButton, timeButton, dayStartHint } = timeControls.createTimeControl();
  const timeText = form.durationMode
    ? t('entryEditor.end.at', { time: timeButton.text })
    : timeButton.text;
  const error = form.errors.timestamp ?? form.errors.endTimestamp;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PickerField {...dateButton} icon="calendar-blank-outline" />
        <PickerField {...timeButton} icon="clock-outline" text={timeText} />
      </View>
      {error !== undefined && <HelperText type="error" text={error} />}
      {dayStartHint !== undefined && <HelperText text={dayStartHint} />}
    </View>
  );
}
