import { MedicationForm } from '@/components/medications/MedicationForm';
import { MedicationLoader } from '@/components/medications/MedicationLoader';

export default function MedicationScreen() {
  return <MedicationLoader title="Medication" isIdOptional form={MedicationForm} />;
}
