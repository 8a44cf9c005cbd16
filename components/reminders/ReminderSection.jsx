import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { PickerRow } from '@/components/form/PickerRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useReminderStatus } from '@/context/RemindersContext';
import { useUpdateProfile } from '@/hooks/useProfileMutations';
import { useReminderPermission, useRequestPermission } from '@/hooks/useReminderPermission';
import { DEFAULT_REMINDER_TIME } from '@/schemas/profile';
import { PermissionDeniedNotice } from './PermissionDeniedNotice';

const CAPTION = 'Only when a check-in is due.';

export function ReminderSection() {
  const { id, reminderTime } = useActiveProfile();
  const { permission } = useReminderPermission();
  const { hasFailed, reconcile } = useReminderStatus();
  const request = useRequestPermission();
  const update = useUpdateProfile();

  // A new profile has a reminder time, but nothing fires until the system has asked.
  const needsPrompt = permission === 'undetermined';
  const isOn = reminderTime !== null && !needsPrompt;
  const saveReminderTime = (time) => update.mutate({ id, reminderTime: time });

  function toggleReminder(shouldEnable) {
    saveReminderTime(shouldEnable ? (reminderTime ?? DEFAULT_REMINDER_TIME) : null);
    if (shouldEnable && permission !== 'granted') request.mutate();
  }

  return (
    <Section title="Reminder">
      <RowGroup>
        <SwitchRow
          icon={Bell}
          tone="accent"
          title="Daily reminder"
          caption={needsPrompt ? `${CAPTION} Your phone will ask you to allow it.` : CAPTION}
          value={isOn}
          onChange={toggleReminder}
        />
        {isOn && (
          <PickerRow
            mode="time"
            icon={Clock}
            title="Reminder time"
            value={reminderTime}
            onChange={saveReminderTime}
          />
        )}
      </RowGroup>
      {isOn && permission === 'denied' && <PermissionDeniedNotice />}
      {(update.isError || request.isError) && (
        <Notice tone="error" message="The reminder could not be changed. Please try again." />
      )}
      {hasFailed && (
        <Notice tone="error" message="This phone could not update its reminders.">
          <Button label="Try again" variant="plain" className="bg-card" onPress={reconcile} />
        </Notice>
      )}
    </Section>
  );
}
