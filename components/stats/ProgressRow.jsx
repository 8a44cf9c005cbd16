import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sprout from 'lucide-react-native/icons/sprout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDateFormats } from '@/context/LocaleContext';

/** Names a rise, and gives any other result as figures alone, without a verdict. */
export function ProgressRow({ first, latest, dateStyle }) {
  const { formatRange } = useDateFormats();
  const hasRisen = latest.dryPercent > first.dryPercent;

  return (
    <RowGroup>
      <Row
        icon={hasRisen ? Sprout : CalendarRange}
        tone={hasRisen ? 'dry' : 'primary'}
        title={hasRisen ? 'More dry nights than before' : 'Dry nights, then and now'}
        caption={[first, latest]
          .map(({ dryPercent, range }) => `${dryPercent}% from ${formatRange(range, dateStyle)}`)
          .join('\n')}
      />
    </RowGroup>
  );
}
