import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useUpdateMedication } from '@/hooks/useMedications';
import { getLaterDate } from '@/lib/dates/plainDates';
import { clampDate } from '@/lib/medications/medicationPeriods';
import { getLastNightDate } from '@/lib/nightDates';
import { createStopFormSchema } from '@/schemas/medicationForms';
import { MedicationFormSheet } from './MedicationFormSheet';
import { MedicationRow } from './MedicationRow';
import { MedicineNotice } from './MedicineNotice';
import { NightField } from './NightField';

/** @param {{ source: import('@/db/medications').MedicationSource }} props */
export function StopMedicationForm({ source: { medication, lastDoseDate } }) {
  const lastNightDate = getLastNightDate(useNow());
  const { formatDate } = useDateFormats();
  const update = useUpdateMedication();
  const limits = { min: medication.startDate, max: medication.endDate };
  const latestDate = getLaterDate(lastNightDate, lastDoseDate ?? lastNightDate);
  const form = useForm({
    resolver: zodResolver(createStopFormSchema(medication, formatDate)),
    defaultValues: { endDate: clampDate(latestDate, limits) },
  });

  return (
    <MedicationFormSheet
      title="Stop medication"
      form={form}
      mutation={update}
      fixedValues={{ id: medication.id }}
    >
      <Card>
        <MedicationRow medication={medication} />
        <MedicineNotice name={medication.name} />
      </Card>
      <NightField control={form.control} name="endDate" title="Final night" limits={limits} />
      <Text variant="caption" className="px-1">
        After this night it moves to Stopped, and new check-ins no longer ask about it. Past
        check-ins stay as they are.
      </Text>
    </MedicationFormSheet>
  );
}
