import { TextField } from '@/components/form/TextField';

/** Has no placeholder: an example would suggest a dose. */
export function DoseField({ control, label }) {
  return (
    <TextField
      control={control}
      name="doseText"
      label={label}
      hint="Copy it from the label or prescription."
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
