import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import {
  openDoseChangeForm,
  openMedicationForm,
  openRestartForm,
  openStopForm,
} from './openMedicationSheets';

export function MedicationMenu({ medication, status, onDelete, onClose }) {
  function openSheet(openForm) {
    onClose();
    openForm(medication.id);
  }

  return (
    <Dialog title={medication.name} placement="bottom" onClose={onClose}>
      <View>
        <Row
          icon={Pencil}
          title="Edit"
          caption="Name, time of day and dates"
          onPress={() => openSheet(openMedicationForm)}
        />
        {status !== 'stopped' && (
          <Row
            icon={ArrowLeftRight}
            tone="medication"
            title="Change dose"
            caption="Earlier nights keep the old dose"
            onPress={() => openSheet(openDoseChangeForm)}
          />
        )}
        {status === 'stopped' && (
          <Row
            icon={RotateCcw}
            tone="medication"
            title="Start again"
            caption="The pause is left out of the figures"
            onPress={() => openSheet(openRestartForm)}
          />
        )}
        {status === 'active' && (
          <Row
            icon={CircleStop}
            tone="accent"
            title="Stop"
            caption="Record when it was last taken"
            onPress={() => openSheet(openStopForm)}
          />
        )}
        <Row
          icon={Trash}
          tone="destructive"
          title="Delete"
          caption="Past check-ins keep its name"
          onPress={onDelete}
        />
      </View>
      <Button label="Cancel" variant="soft" onPress={onClose} />
    </Dialog>
  );
}
