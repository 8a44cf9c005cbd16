import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sprout from 'lucide-react-native/icons/sprout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

/** Names a rise, and gives any other result as figures alone, without a verdict. */
export function ProgressRow({ first, latest }) {
  const hasRisen = latest.dryPercent > first.dryPercent;

  return (
    <RowGroup>
      <Row
        icon={hasRisen ? Sprout : CalendarRange}
        tone={hasRisen ? 'dry' : 'primary'}
        title={hasRisen ? 'More dry nights than at the start' : 'Dry nights, then and now'}
        caption={`${first.dryPercent}% in the first 2 weeks, ${latest.dryPercent}% in the last 2`}
      />
    </RowGroup>
  );
}
