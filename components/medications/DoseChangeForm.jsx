import { zodResolver } from '@hookform/resolvers/zod';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useForm } from 'react-hook-form';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useChangeDose } from '@/hooks/useMedications';
import { clampDate, getDoseChangeLimits } from '@/lib/medicationPeriods';
import { getTonightDate } from '@/lib/nightDates';
import { createDoseChangeFormSchema } from '@/schemas/medicationForms';
import { DoseField } from './DoseField';
import { FormSheet } from './FormSheet';
import { MedicationRow } from './MedicationRow';
import { NightField } from './NightField';

function NewDoseSheet({ source, limits }) {
  const { medication, doseRange } = source;
  const tonightDate = getTonightDate(useNow());
  const { formatDate } = useDateFormats();
  const formatDay = (date) => formatDate(date, 'dateShort');
  const doseChange = useChangeDose();
  const form = useForm({
    resolver: zodResolver(createDoseChangeFormSchema(source, formatDay)),
    defaultValues: { doseText: '', fromDate: clampDate(tonightDate, limits) },
  });

  return (
    <FormSheet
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
        {doseRange
          ? `Check-ins up to ${formatDay(doseRange.to)} keep the current dose. If the new dose began sooner, clear those nights in Calendar first, then fill them in again afterwards.`
          : 'Nights before this one keep the current dose.'}
      </Text>
    </FormSheet>
  );
}

/** @param {{ source: import('@/db/medications').MedicationSource }} props */
export function DoseChangeForm({ source }) {
  const limits = getDoseChangeLimits(source.medication, source.doseRange);
  if (limits) return <NewDoseSheet source={source} limits={limits} />;

  return (
    <Sheet title="Change dose">
      <StateMessage
        icon={CalendarOff}
        title="There are no nights left to change"
        message="Check-ins have recorded this dose up to its end date. If it is taken again at a new dose, add it as a new medication."
      />
    </Sheet>
  );
}
