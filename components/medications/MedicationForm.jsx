import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerRow';
import { toOptions } from '@/components/form/toOptions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { TIME_OF_DAY_LABELS } from '@/constants/nightLabels';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useCreateMedication, useUpdateMedication } from '@/hooks/useMedications';
import { getLaterDate } from '@/lib/dates/plainDates';
import { getUpcomingNightDate } from '@/lib/nightDates';
import { createMedicationFormSchema } from '@/schemas/medicationForms';
import { DoseField } from './DoseField';
import { MedicationFormSheet } from './MedicationFormSheet';
import { NameField } from './NameField';

/** The dose form replaces this one, whose dates a dose change would make stale. */
function RecordedDose({ medication: { id, doseText } }) {
  return (
    <Field label="Dose" hint="Check-ins have recorded this dose.">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text className="shrink">{doseText || 'Not entered'}</Text>
        <Button
          label="Change dose"
          variant="soft"
          className="min-h-11"
          onPress={() => router.replace({ pathname: '/change-dose', params: { id } })}
        />
      </View>
    </Field>
  );
}

/**
 * @param {object} props
 * @param {import('@/db/medications').MedicationSource} props.source
 * @param {object} [props.template] The medication whose name, dose and time of day prefill the form.
 */
export function MedicationForm({ source, template = source.medication }) {
  const { profileId, medication, lastDoseDate } = source;
  const upcomingNightDate = getUpcomingNightDate(useNow());
  const { formatDate } = useDateFormats();
  const creation = useCreateMedication();
  const update = useUpdateMedication();
  const form = useForm({
    resolver: zodResolver(createMedicationFormSchema(source, formatDate)),
    defaultValues: {
      name: template?.name ?? '',
      doseText: template?.doseText ?? '',
      timeOfDay: template?.timeOfDay ?? 'bedtime',
      startDate: medication?.startDate ?? upcomingNightDate,
      endDate: medication?.endDate ?? null,
    },
  });
  const { control, trigger } = form;
  const { isSubmitted } = useFormState({ control });
  const { name, timeOfDay, startDate, endDate } = useWatch({ control });

  // A change revalidates only its own field, but the date errors depend on all four.
  useEffect(() => {
    if (isSubmitted) trigger(['startDate', 'endDate']);
  }, [isSubmitted, trigger, name, timeOfDay, startDate, endDate]);

  return (
    <MedicationFormSheet
      title={medication ? 'Edit medication' : 'Add medication'}
      form={form}
      mutation={medication ? update : creation}
      fixedValues={medication ? { id: medication.id } : { profileId }}
    >
      <Card className="gap-4">
        <NameField form={form} />
        {lastDoseDate ? (
          <RecordedDose medication={medication} />
        ) : (
          <DoseField control={control} label="Dose (optional)" />
        )}
        <ChoiceField
          control={control}
          name="timeOfDay"
          label="Time of day"
          options={toOptions(TIME_OF_DAY_LABELS)}
        />
      </Card>
      <RowGroup>
        <PickerField
          control={control}
          name="startDate"
          mode="date"
          icon={CalendarDays}
          title="Start date"
        />
        <PickerField
          control={control}
          name="endDate"
          mode="date"
          icon={CalendarCheck}
          tone="accent"
          title="End date"
          emptyCaption="Optional"
          suggestedValue={getLaterDate(startDate, upcomingNightDate)}
        />
      </RowGroup>
    </MedicationFormSheet>
  );
}
