import moment from 'moment';
import type { DateTimePickerProps } from '../../src/device/DeviceServices';

export function BrowserDateTimePicker({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
  const format = mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.TIME;
  return (
    <input
      required
      className="date-time-picker"
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      type={mode}
      defaultValue={moment(value).format(format)}
      max={mode === 'date' && maximumDate ? moment(maximumDate).format(format) : undefined}
      onChange={({ target }) =>
        target.validity.valid && onChange(moment(target.value, format).toDate())
      }
    />
  );
}
