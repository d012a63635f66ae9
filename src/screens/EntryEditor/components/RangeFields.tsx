import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { HelperText } from '../../../components/HelperText';
import { ListGroup } from '../../../components/ListGroup';
import { useStyles } from '../styles/RangeFields.styles';
import type { EntryEditorProps } from '../viewmodel/useEntryEditorViewModel';
import type { PickerButton, TimeControl } from '../viewmodel/useTimeControls';

function PickerChip({ text, accessibilityLabel, showPicker }: PickerButton) {
  return <Chip label={text} aria-label={accessibilityLabel} onPress={showPicker} />;
}

function BoundRow({ title, control }: { title: string; control: TimeControl }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText aria-hidden weight="medium">
        {title}
      </AppText>
      <View style={styles.chips}>
        <PickerChip {...control.dateButton} />
        <PickerChip {...control.timeButton} />
      </View>
    </View>
  );
}

export function RangeFields({ viewModel: { form, timeControls } }: EntryEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { range } = form.draft;
  if (!range) {
    return null;
  }
  const start = timeControls.createBoundControl(range, 'start');
  const end = timeControls.createBoundControl(range, 'end');
  const dayStartHint = start.dayStartHint ?? end.dayStartHint;
  const error = form.errors.timestamp ?? form.errors.endTimestamp;
  return (
    <View style={styles.container}>
      <ListGroup>
        <BoundRow title={t('entryEditor.start.title')} control={start} />
        <BoundRow title={t('entryEditor.end.title')} control={end} />
      </ListGroup>
      {error !== undefined && <HelperText type="error" text={error} />}
      {dayStartHint !== undefined && <HelperText text={dayStartHint} />}
    </View>
  );
}
