import { MedicationLoader } from '@/components/medications/MedicationLoader';
import { StopMedicationForm } from '@/components/medications/StopMedicationForm';

export default function StopMedicationScreen() {
  return <MedicationLoader title="Stop medication" form={StopMedicationForm} />;
}
