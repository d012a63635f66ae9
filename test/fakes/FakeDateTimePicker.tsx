import moment from 'moment';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/device/DeviceServices';

/** A dialog that confirms the local date (YYYY-MM-DD) or time (HH:mm) entered into it. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  const format = mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.TIME;
  return (
    <TextInput
      aria-label={`${mode} picker`}
      value={moment(value).format(format)}
      onChangeText={text => onChange(moment(text, format).toDate())}
    />
  );
}
