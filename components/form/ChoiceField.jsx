import { useController } from 'react-hook-form';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Field } from './Field';

export function ChoiceField({ control, name, label, options, isOptional }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        isOptional={isOptional}
      />
    </Field>
  );
}
