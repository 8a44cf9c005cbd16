import { DoseChangeForm } from '@/components/medications/DoseChangeForm';
import { MedicationLoader } from '@/components/medications/MedicationLoader';

export default function ChangeDoseScreen() {
  return <MedicationLoader title="Change dose" form={DoseChangeForm} />;
}
