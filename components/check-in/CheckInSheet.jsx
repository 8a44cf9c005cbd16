import { keepPreviousData } from '@tanstack/react-query';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { LoadingSheet } from '@/components/ui/LoadingSheet';
import { Sheet } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useCheckInSource } from '@/hooks/useCheckIn';
import { useNightOutcomes } from '@/hooks/useNightOutcomes';
import { getLaterDate } from '@/lib/dates/plainDates';
import { getDefaultNightDate, getTonightDate } from '@/lib/nightDates';
import { plainDateSchema } from '@/schemas/fields';
import { CheckInForm } from './CheckInForm';

/**
 * Chooses the night, which the clock never changes while the sheet is open, and loads it.
 *
 * @param {{ requestedNightDate?: string }} props Unvalidated, since it can come from a link.
 */
export function CheckInSheet({ requestedNightDate }) {
  const now = useNow();
  const { treatmentStart } = useActiveProfile();
  const { formatDate } = useDateFormats();
  const defaultNightDate = getLaterDate(getDefaultNightDate(now), treatmentStart);
  const [night, setNight] = useState({
    nightDate: String(requestedNightDate ?? defaultNightDate),
    carriedAnswers: {},
  });
  const sourceQuery = useCheckInSource(night.nightDate, { placeholderData: keepPreviousData });
  const outcomesQuery = useNightOutcomes();

  if (!sourceQuery.data || !outcomesQuery.data) {
    return <LoadingSheet title="Check-in" queries={[sourceQuery, outcomesQuery]} />;
  }

  const source = sourceQuery.data;
  const changeNight = (nightDate, carriedAnswers) => setNight({ nightDate, carriedAnswers });
  const isInTreatment =
    plainDateSchema.safeParse(source.nightDate).success &&
    source.nightDate >= treatmentStart &&
    source.nightDate <= getTonightDate(now);

  // A record stays editable even if a time zone change or another phone has put it out of range.
  if (!isInTreatment && !source.nightRecord) {
    return (
      <Sheet title="Check-in">
        <StateMessage
          icon={CalendarOff}
          title="That night is outside the diary"
          message={`Nights can be recorded from ${formatDate(treatmentStart, 'dateLong')}, when treatment started, up to tonight.`}
        >
          <Button
            label="Go to the latest night"
            variant="soft"
            onPress={() => changeNight(defaultNightDate, {})}
          />
        </StateMessage>
      </Sheet>
    );
  }

  return (
    <CheckInForm
      key={source.nightDate}
      initialSource={source}
      carriedAnswers={night.carriedAnswers}
      isNightRecorded={(date) => outcomesQuery.data.some(({ nightDate }) => nightDate === date)}
      onChangeNight={changeNight}
    />
  );
}
