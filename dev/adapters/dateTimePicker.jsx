import colors from '@/constants/colors.json';
import fonts from '@/constants/fonts.json';
import { useState } from 'react';
import { useColorScheme } from 'react-native';

function InputPicker({ mode, value, min, max, label, onChange }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = colors[colorScheme];
  // A value that is being typed passes through empty and out-of-range states. The input shows
  // them, but `onChange` receives only values that a phone's picker could produce.
  const [invalidText, setInvalidText] = useState(null);

  function handleChange({ target }) {
    setInvalidText(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      required
      value={invalidText ?? value}
      min={min}
      max={max}
      onChange={handleChange}
      onBlur={() => setInvalidText(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 64,
        padding: '0 20px',
        border: `2px solid ${invalidText === null ? palette.border : palette.destructive}`,
        borderRadius: 16,
        outlineColor: palette.primary,
        backgroundColor: palette.muted,
        color: palette.foreground,
        colorScheme,
        fontFamily: fonts.label,
        fontSize: 22,
      }}
    />
  );
}

export const dateTimePicker = { isModal: false, Picker: InputPicker };
