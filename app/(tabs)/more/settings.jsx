import { AboutSection } from '@/components/settings/AboutSection';
import { DeleteDataRow } from '@/components/settings/DeleteDataRow';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { StackScreen } from '@/components/ui/StackScreen';

export default function SettingsScreen() {
  return (
    <StackScreen title="Settings">
      <ProfileCard />
      <AboutSection />
      <DeleteDataRow />
    </StackScreen>
  );
}
