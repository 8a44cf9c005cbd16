import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { PickerDialog } from '@/components/form/PickerDialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useActiveProfile } from '@/context/ProfilesContext';
import { countNights } from '@/lib/dates/plainDates';
import { getTonightDate } from '@/lib/nightDates';

const MAX_NIGHTS_WITHOUT_YEAR = 180;

export function NightDateButton({ nightDate, onChange }) {
  const { treatmentStart } = useActiveProfile();
  const tonightDate = getTonightDate(useNow());
  const { formatNight } = useDateFormats();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isRecent = countNights({ from: nightDate, to: tonightDate }) <= MAX_NIGHTS_WITHOUT_YEAR;
  const label = formatNight(nightDate, isRecent ? 'dayMonthShort' : 'dateShort');

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Change night, ${label}`}
        onPress={() => setIsPickerOpen(true)}
        className="-my-3 flex-row items-center gap-1 py-3 active:opacity-60"
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          className="shrink text-center text-[15px] text-primary"
        >
          {label}
        </Text>
        <Icon as={ChevronDown} color="primary" size={16} />
      </Pressable>
      {isPickerOpen && (
        <PickerDialog
          mode="date"
          label="Evening of the night"
          initialValue={nightDate}
          min={treatmentStart}
          max={tonightDate}
          onConfirm={(date) => date !== nightDate && onChange(date)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
