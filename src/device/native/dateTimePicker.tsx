import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps, DateTimePickerService } from '../DeviceServices';

/** The dialog takes its colours from AppTheme in android/app/src/main/res/values/styles.xml. */
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, value, maximumDate, weekStart, uses24HourClock } = props;
  const handleChange = useEffectEvent(props.onChange);
  const handleDismiss = useEffectEvent(props.onDismiss);

  // The library's component calls open() whenever a handler changes, which resets the selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      firstDayOfWeek: weekStart as AndroidNativeProps['firstDayOfWeek'],
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** UIDatePicker takes the week start and the clock format from the system settings. */
function IosPicker(props: DateTimePickerProps) {
  const { mode, value, maximumDate, isDark, accentColor, onChange } = props;
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export function createDateTimePicker(): DateTimePickerService {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
