import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, useColorScheme } from 'react-native';
import colors from '@/constants/colors.json';
import { formatPlainDate, formatPlainTime, parseLocalDateTime } from '@/lib/dates/plainDates';
import { localization } from './localization';

/**
 * @typedef {object} PickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value `YYYY-MM-DD` or `HH:mm`, according to `mode`.
 * @property {string} [min] The earliest selectable date.
 * @property {string} [max] The latest selectable date.
 * @property {string} label The accessible name of an inline picker.
 * @property {(value: string) => void} onChange From a modal picker, the confirmed value.
 * @property {() => void} onDismiss Called only by a modal picker.
 */

function toNativeProps({ mode, value, min, max }) {
  if (mode === 'time')
    return { mode, value: parseLocalDateTime(formatPlainDate(new Date()), value) };
  return {
    mode,
    value: parseLocalDateTime(value, '12:00'),
    minimumDate: min ? parseLocalDateTime(min, '00:00') : undefined,
    maximumDate: max ? parseLocalDateTime(max, '23:59') : undefined,
  };
}

function formatValue(mode, instant) {
  return mode === 'date' ? formatPlainDate(instant) : formatPlainTime(instant);
}

/**
 * Uses the imperative API: the library's component reopens the dialog, resetting the selection,
 * whenever a callback prop changes identity.
 *
 * @param {PickerProps} props
 */
function AndroidDialogPicker({ mode, value, min, max, onChange, onDismiss }) {
  const handleValueChange = useEffectEvent((instant) => onChange(formatValue(mode, instant)));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const getNativeProps = useEffectEvent(() => toNativeProps({ mode, value, min, max }));

  useEffect(() => {
    const { firstWeekday, uses24HourClock } = localization.getLocale();
    DateTimePickerAndroid.open({
      ...getNativeProps(),
      firstDayOfWeek: firstWeekday,
      is24Hour: uses24HourClock,
      onValueChange: (event, instant) => handleValueChange(instant),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** @param {PickerProps} props */
function IosInlinePicker({ mode, value, min, max, label, onChange }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <DateTimePicker
      {...toNativeProps({ mode, value, min, max })}
      display={mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors[colorScheme].primary}
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, instant) => onChange(formatValue(mode, instant))}
    />
  );
}

/** A modal `Picker` opens the system dialog on mount. An inline one is a controlled input. */
export const dateTimePicker = Platform.select({
  android: { isModal: true, Picker: AndroidDialogPicker },
  ios: { isModal: false, Picker: IosInlinePicker },
});
