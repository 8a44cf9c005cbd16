import { MedicationForm } from '@/components/medications/MedicationForm';
import { MedicationLoader } from '@/components/medications/MedicationLoader';

/** A new entry, so that the nights of the pause do not count as "not taken". */
function RestartForm({ source: { profileId, medications, medication } }) {
  return <MedicationForm source={{ profileId, medications }} template={medication} />;
}

export default function RestartMedicationScreen() {
  return <MedicationLoader title="Add medication" form={RestartForm} />;
}
