import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { PickerRow } from '@/components/form/PickerRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useNow } from '@/context/ClockContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { getEarlierDate, getLaterDate } from '@/lib/dates/plainDates';
import { getLastNightDate, getTonightDate } from '@/lib/nightDates';

const PRESET_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'all', label: 'All time' },
  { value: 'custom', label: 'Custom' },
];

/** A date picked beyond the other one takes it along, so the range is never reversed. */
export function RangeOptions({ selection, onChange }) {
  const { treatmentStart } = useActiveProfile();
  const now = useNow();
  const customRange = selection.customRange ?? {
    from: treatmentStart,
    to: getLaterDate(treatmentStart, getLastNightDate(now)),
  };
  const pickerProps = { mode: 'date', min: treatmentStart, max: getTonightDate(now) };
  const changeDates = (from, to) => onChange({ preset: 'custom', customRange: { from, to } });

  return (
    <>
      <SegmentedControl
        label="Range"
        options={PRESET_OPTIONS}
        value={selection.preset}
        onChange={(preset) => onChange({ preset, customRange })}
      />
      {selection.preset === 'custom' && (
        <RowGroup>
          <PickerRow
            {...pickerProps}
            icon={CalendarArrowUp}
            title="First night"
            value={customRange.from}
            onChange={(from) => changeDates(from, getLaterDate(from, customRange.to))}
          />
          <PickerRow
            {...pickerProps}
            icon={CalendarArrowDown}
            title="Final night"
            value={customRange.to}
            onChange={(to) => changeDates(getEarlierDate(customRange.from, to), to)}
          />
        </RowGroup>
      )}
    </>
  );
}
