import { AccountSection } from '@/components/account/AccountSection';
import { AppLockSection } from '@/components/app-lock/AppLockSection';
import { BackupFileSection } from '@/components/backup-file/BackupFileSection';
import { ReminderSection } from '@/components/reminders/ReminderSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { DeleteDataRow } from '@/components/settings/DeleteDataRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { StackScreen } from '@/components/ui/StackScreen';

export default function SettingsScreen() {
  return (
    <StackScreen title="Settings">
      <ProfileCard />
      <ReminderSection />
      <AccountSection />
      <BackupFileSection />
      <AppLockSection />
      <AboutSection />
      <DeleteDataRow />
    </StackScreen>
  );
}
