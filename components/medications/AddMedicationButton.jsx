import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '@/components/ui/IconButton';
import { openMedicationForm } from './openMedicationSheets';

/** Floats over the list, which ends with enough padding to scroll clear of it. */
export function AddMedicationButton() {
  return (
    <IconButton
      icon={Plus}
      label="Add medication"
      color="primaryForeground"
      className="absolute bottom-4 right-4 size-14 bg-primary shadow-sm shadow-scrim"
      onPress={() => openMedicationForm()}
    />
  );
}
