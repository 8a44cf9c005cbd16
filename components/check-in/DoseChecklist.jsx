import Pill from 'lucide-react-native/icons/pill';
import { CheckboxRow } from '@/components/form/CheckboxRow';
import { TIME_OF_DAY_LABELS } from '@/constants/nightLabels';
import { listDoseEntries } from '@/lib/checkIns';
import { joinCaption } from '@/lib/text';

/** A checkbox for each medication of the night in `source`. */
export function DoseChecklist({ source, takenMedicationIds, onChange, rowClassName }) {
  return listDoseEntries(source, takenMedicationIds).map((entry) => {
    const { medicationId, medicationNameSnapshot, doseTextSnapshot, taken } = entry;
    const medication = source.medications.find(({ id }) => id === medicationId);
    const otherIds = takenMedicationIds.filter((id) => id !== medicationId);
    return (
      <CheckboxRow
        key={medicationId}
        icon={Pill}
        tone="medication"
        title={`${medicationNameSnapshot} taken`}
        caption={joinCaption([
          doseTextSnapshot,
          medication && TIME_OF_DAY_LABELS[medication.timeOfDay],
        ])}
        value={taken}
        onChange={(isTaken) => onChange(isTaken ? [...otherIds, medicationId] : otherIds)}
        className={rowClassName}
      />
    );
  });
}
