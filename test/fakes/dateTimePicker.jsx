import { TextInput } from 'react-native';

/** `fireEvent.changeText(input, '2027-01-27')` picks a value; `input.props` has `min` and `max`. */
function TextPicker({ value, min, max, label, onChange }) {
  return <TextInput aria-label={label} value={value} min={min} max={max} onChangeText={onChange} />;
}

export function createFakeDateTimePicker() {
  return { isModal: false, Picker: TextPicker };
}
