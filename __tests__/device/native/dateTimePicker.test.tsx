import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDateTimePicker } from '../../../src/device/native/dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2026-06-12T08:30:00Z');
const PROPS = {
  mode: 'date',
  value: new Date('2026-06-30T18:00:00Z'),
  weekStart: 1,
  uses24HourClock: true,
  isDark: true,
  accentColor: '#a5b4fc',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { Picker } = createDateTimePicker();
  render(<Picker {...PROPS} />);
  return { updateProps: props => screen.rerender(<Picker {...PROPS} {...props} />) };
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  it('opens a dialog with the week start and the clock format', () => {
    renderPicker('android');

    expect(getDialogOptions()).toMatchObject({ mode: 'date', firstDayOfWeek: 1, is24Hour: true });
  });

  it('does not reopen the dialog when the props change', () => {
    renderPicker('android').updateProps({ value: SELECTED_DATE, onChange: jest.fn() });

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the confirmed date to the latest onChange', () => {
    const onChange = jest.fn();
    renderPicker('android').updateProps({ onChange });

    getDialogOptions().onValueChange({}, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  it.each(['onDismiss', 'onError'])('reports the dialog callback %s as a dismissal', callback => {
    renderPicker('android');

    getDialogOptions()[callback]();

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    renderPicker('android');

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  it('renders an inline calendar in the theme', () => {
    renderPicker('ios');

    expect(screen.root.props).toMatchObject({
      display: 'inline',
      themeVariant: 'dark',
      accentColor: '#a5b4fc',
    });
  });

  it('passes the selected date to onChange', () => {
    renderPicker('ios');

    fireEvent(screen.root, 'valueChange', {}, SELECTED_DATE);

    expect(PROPS.onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });
});
