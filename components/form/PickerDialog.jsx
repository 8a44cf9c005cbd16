import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAdapters } from '@/context/AdaptersContext';

/**
 * The phone's date or time picker, open for as long as it is mounted.
 *
 * @param {{ mode: 'date' | 'time', initialValue: string, min?: string, max?: string }} props
 *   Values are `YYYY-MM-DD` or `HH:mm`.
 */
export function PickerDialog({ mode, label, initialValue, min, max, onConfirm, onClose }) {
  const { isModal, Picker } = useAdapters().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, label, value, min, max, onDismiss: onClose };

  function confirmValue(confirmedValue) {
    onClose();
    onConfirm(confirmedValue);
  }

  if (isModal) return <Picker {...pickerProps} onChange={confirmValue} />;

  return (
    <Dialog title={label} placement="bottom" onClose={onClose}>
      <Picker {...pickerProps} onChange={setValue} />
      <View className="flex-row gap-3 pt-2">
        <Button label="Cancel" variant="soft" className="flex-1" onPress={onClose} />
        <Button label="Done" className="flex-1" onPress={() => confirmValue(value)} />
      </View>
    </Dialog>
  );
}
