import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useChangeDose } from '@/hooks/useMedications';
import { clampDate } from '@/lib/medications/medicationPeriods';
import { getUpcomingNightDate } from '@/lib/nightDates';
import { createDoseChangeFormSchema } from '@/schemas/medicationForms';
import { DoseField } from './DoseField';
import { MedicationFormSheet } from './MedicationFormSheet';
import { MedicationRow } from './MedicationRow';
import { NightField } from './NightField';

/** @param {{ source: import('@/db/medications').MedicationSource }} props */
export function DoseChangeForm({ source: { medication, lastDoseDate } }) {
  const upcomingNightDate = getUpcomingNightDate(useNow());
  const { formatDate } = useDateFormats();
  const limits = { min: medication.startDate, max: medication.endDate };
  const doseChange = useChangeDose();
  const form = useForm({
    resolver: zodResolver(createDoseChangeFormSchema(medication, formatDate)),
    defaultValues: { doseText: '', fromDate: clampDate(upcomingNightDate, limits) },
  });
  const fromDate = useWatch({ control: form.control, name: 'fromDate' });

  return (
    <MedicationFormSheet
      title="Change dose"
      form={form}
      mutation={doseChange}
      fixedValues={{ id: medication.id }}
    >
      <Card className="gap-4">
        <MedicationRow medication={medication} />
        <DoseField control={form.control} label="New dose" />
      </Card>
      <NightField
        control={form.control}
        name="fromDate"
        title="First night of the new dose"
        limits={limits}
      />
      <Text variant="caption" className="px-1">
        Nights before this one keep the current dose.
      </Text>
      {lastDoseDate !== null && fromDate <= lastDoseDate && (
        <Notice
          message={`The check-ins already saved from ${formatDate(fromDate)} on will show the new dose.`}
        />
      )}
    </MedicationFormSheet>
  );
}
