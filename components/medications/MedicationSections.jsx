import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { useNow } from '@/context/ClockContext';
import { ADHERENCE_NIGHT_COUNT } from '@/hooks/useMedications';
import { getTrailingRange } from '@/lib/dates/nightRanges';
import { listAdherence } from '@/lib/medications/adherence';
import { getMedicationStatus } from '@/lib/medications/medicationPeriods';
import { getRangeEndDate, getTonightDate } from '@/lib/nightDates';
import { AdherenceSummary } from './AdherenceSummary';
import { MedicationCard } from './MedicationCard';

const SECTION_TITLES = { active: 'Taking now', upcoming: 'Not started yet', stopped: 'Stopped' };

export function MedicationSections({ medications, nightRecords }) {
  const now = useNow();
  const range = getTrailingRange(getRangeEndDate(nightRecords, now), ADHERENCE_NIGHT_COUNT);

  function renderCard(medication, status) {
    const [adherence] = listAdherence(nightRecords, [medication], range);
    return (
      <MedicationCard key={medication.id} medication={medication} status={status}>
        <AdherenceSummary
          adherence={adherence}
          status={status}
          isTruncated={medication.startDate < range.from}
        />
      </MedicationCard>
    );
  }

  function renderSection([status, title]) {
    const sectionMedications = medications.filter(
      (medication) => getMedicationStatus(medication, getTonightDate(now)) === status,
    );
    if (sectionMedications.length === 0) return null;
    return (
      <Section key={status} title={title}>
        {sectionMedications.map((medication) => renderCard(medication, status))}
      </Section>
    );
  }

  return <View className="gap-3 pb-16">{Object.entries(SECTION_TITLES).map(renderSection)}</View>;
}
