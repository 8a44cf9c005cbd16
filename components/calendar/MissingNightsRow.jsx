import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDateFormats } from '@/context/LocaleContext';
import { formatCount } from '@/lib/text';

/** Opens the latest of `missingDates`, which is the easiest to remember. */
export function MissingNightsRow({ missingDates }) {
  const { formatNight } = useDateFormats();
  const nightDate = missingDates.at(-1);

  return (
    <RowGroup>
      <Row
        icon={CalendarPlus}
        title={`${formatCount(missingDates.length, 'night')} to fill in`}
        caption={`${missingDates.length > 1 ? 'Start with ' : ''}${formatNight(nightDate)}`}
        onPress={() => openCheckIn(nightDate)}
      />
    </RowGroup>
  );
}
