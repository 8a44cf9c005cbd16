import Pill from 'lucide-react-native/icons/pill';
import { AddMedicationButton } from '@/components/medications/AddMedicationButton';
import { MedicationSections } from '@/components/medications/MedicationSections';
import { openMedicationForm } from '@/components/medications/openMedicationSheets';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { StackScreen } from '@/components/ui/StackScreen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useMedicationOverview } from '@/hooks/useMedications';

function EmptyState() {
  return (
    <StateMessage
      icon={Pill}
      tone="medication"
      title="No medications yet"
      message="If a medicine is part of the treatment, add it here. You can then tick it off at each check-in, and it goes in the report for the doctor or nurse."
    >
      <Button label="Add medication" onPress={() => openMedicationForm()} />
    </StateMessage>
  );
}

function MedicationsView() {
  const overviewQuery = useMedicationOverview();
  const hasMedications = overviewQuery.data?.medications.length > 0;

  return (
    <StackScreen title="Medications" footer={hasMedications && <AddMedicationButton />}>
      <QueryState queries={[overviewQuery]}>
        {({ medications, nightRecords }) =>
          hasMedications ? (
            <MedicationSections medications={medications} nightRecords={nightRecords} />
          ) : (
            <EmptyState />
          )
        }
      </QueryState>
    </StackScreen>
  );
}

export default function MedicationsScreen() {
  return <MedicationsView key={useActiveProfile().id} />;
}
