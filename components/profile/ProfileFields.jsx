import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { PickerField } from '@/components/form/PickerRow';
import { SwitchField } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/context/ClockContext';
import { getTonightDate } from '@/lib/nightDates';
import { BirthYearField } from './BirthYearField';

const COMPLETED_BY_OPTIONS = [
  { value: 'self', label: 'I do' },
  { value: 'carer', label: 'A parent or carer' },
];

/** @param {{ control: import('react-hook-form').Control }} props From `useProfileForm`. */
export function ProfileFields({ control }) {
  const now = useNow();
  const completedBy = useWatch({ control, name: 'completedBy' });

  return (
    <>
      <Card className="gap-4">
        <TextField
          control={control}
          name="nickname"
          label={completedBy === 'self' ? 'What should we call you?' : 'Whose diary is this?'}
          hint="A nickname is all we need."
          placeholder="Nickname"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <ChoiceField
          control={control}
          name="completedBy"
          label="Who fills this in?"
          options={COMPLETED_BY_OPTIONS}
        />
      </Card>
      <RowGroup>
        <PickerField
          control={control}
          name="treatmentStart"
          mode="date"
          icon={CalendarDays}
          title="Treatment started"
          max={getTonightDate(now)}
        />
        <BirthYearField control={control} />
        <SwitchField
          control={control}
          name="usesAlarm"
          icon={BellRing}
          tone="accent"
          title="Using a bedwetting alarm"
        />
      </RowGroup>
    </>
  );
}
