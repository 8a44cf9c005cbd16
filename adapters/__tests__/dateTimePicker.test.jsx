import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('../localization', () => ({
  localization: { getLocale: () => ({ firstWeekday: 1, uses24HourClock: false }) },
}));

const { Picker } = dateTimePicker;
const nativePicker = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open });
const getNativeProps = () => nativePicker.mock.lastCall[0];

function buildPicker(props) {
  return <Picker mode="date" value="2027-01-27" label="Start date" {...props} />;
}

beforeEach(() => jest.clearAllMocks());

it('is modal on Android only', () => {
  expect(dateTimePicker.isModal).toBe(Platform.select({ ios: false, android: true }));
});

it('passes a date as local noon', () => {
  render(buildPicker());

  expect(getNativeProps()).toMatchObject({ mode: 'date', value: new Date(2027, 0, 27, 12) });
});

it('includes the whole of the min and max days', () => {
  render(buildPicker({ min: '2027-01-01', max: '2027-01-31' }));

  expect(getNativeProps()).toMatchObject({
    minimumDate: new Date(2027, 0, 1, 0, 0),
    maximumDate: new Date(2027, 0, 31, 23, 59),
  });
});

it('sets no limit without min and max', () => {
  render(buildPicker());

  expect(getNativeProps()).toMatchObject({ minimumDate: undefined, maximumDate: undefined });
});

it('passes a time as local hours and minutes', () => {
  render(buildPicker({ mode: 'time', value: '07:05' }));

  const { mode, value } = getNativeProps();
  expect([mode, value.getHours(), value.getMinutes()]).toEqual(['time', 7, 5]);
});

it.each([
  ['date', '2027-01-27', '2027-02-03'],
  ['time', '08:00', '00:05'],
])('reports a picked %s as a string', (mode, value, expected) => {
  const onChange = jest.fn();
  render(buildPicker({ mode, value, onChange }));

  getNativeProps().onValueChange({}, new Date(2027, 1, 3, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('calls the onChange of the latest render', () => {
  const onChange = jest.fn();
  const { rerender } = render(buildPicker({ onChange: jest.fn() }));
  rerender(buildPicker({ onChange }));

  getNativeProps().onValueChange({}, new Date(2027, 1, 3));

  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});

if (Platform.OS === 'ios') {
  it.each([
    ['date', '2027-01-27', 'inline'],
    ['time', '08:00', 'spinner'],
  ])('displays the %s %s in the %s style', (mode, value, expected) => {
    render(buildPicker({ mode, value }));

    expect(getNativeProps().display).toBe(expected);
  });
}

if (Platform.OS === 'android') {
  it('does not reopen the dialog on a re-render', () => {
    const { rerender } = render(buildPicker({ onChange: jest.fn(), onDismiss: jest.fn() }));

    rerender(buildPicker({ value: '2027-01-28', onChange: jest.fn(), onDismiss: jest.fn() }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("follows the phone's first weekday and clock", () => {
    render(buildPicker());

    expect(getNativeProps()).toMatchObject({ firstDayOfWeek: 1, is24Hour: false });
  });

  it('reports a cancelled dialog', () => {
    const onDismiss = jest.fn();
    render(buildPicker({ onDismiss }));

    getNativeProps().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(buildPicker()).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
