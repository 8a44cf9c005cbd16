import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useWatch } from 'react-hook-form';
import { PickerField } from '@/components/form/PickerRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDateFormats } from '@/context/LocaleContext';

/**
 * Picks a night, and shows both of its days.
 *
 * @param {{ limits: { min: string, max: string | null } }} props
 */
export function NightField({ control, name, title, limits }) {
  const { formatNight } = useDateFormats();
  const nightDate = useWatch({ control, name });

  return (
    <RowGroup>
      <PickerField
        control={control}
        name={name}
        mode="date"
        icon={CalendarDays}
        title={title}
        caption={formatNight(nightDate)}
        min={limits.min}
        max={limits.max ?? undefined}
      />
    </RowGroup>
  );
}
