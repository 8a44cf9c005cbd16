import { useController } from 'react-hook-form';
import { Field } from './Field';
import { Input } from './Input';

/** Length limits belong in the schema: `maxLength` would cut pasted text, or an emoji in half. */
export function TextField({ control, name, label, hint, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
}
