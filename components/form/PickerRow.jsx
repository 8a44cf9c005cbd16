import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useDateFormats } from '@/context/LocaleContext';
import { FieldError } from './FieldError';
import { PickerDialog } from './PickerDialog';

/**
 * A row that shows a date or time and opens its picker.
 *
 * @param {object} props
 * @param {'date' | 'time'} props.mode
 * @param {string} [props.emptyCaption] Makes the value optional: shown for `null`, which a button restores.
 * @param {string} [props.suggestedValue] Where the picker starts when `value` is `null`.
 */
export function PickerRow({
  mode,
  title,
  value,
  onChange,
  min,
  max,
  emptyCaption,
  suggestedValue,
  errorMessage,
  ...rowProps
}) {
  const { formatDate, formatTime } = useDateFormats();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = () => (mode === 'date' ? formatDate(value, 'dateLong') : formatTime(value));

  return (
    <View className={errorMessage ? 'pb-3' : ''}>
      <View className="flex-row items-center">
        <Row
          title={title}
          caption={value === null ? emptyCaption : formatValue()}
          onPress={() => setIsPickerOpen(true)}
          className="flex-1"
          {...rowProps}
        />
        {Boolean(emptyCaption) && value !== null && (
          <IconButton
            icon={X}
            label={`Clear ${title}`}
            color="mutedForeground"
            className="-mr-3"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={errorMessage} />
      {isPickerOpen && (
        <PickerDialog
          mode={mode}
          label={title}
          initialValue={value ?? suggestedValue}
          min={min}
          max={max}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function PickerField({ control, name, ...rowProps }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerRow
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      {...rowProps}
    />
  );
}
