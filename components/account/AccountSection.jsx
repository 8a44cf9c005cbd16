import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { useServerUrl } from '@/hooks/useServerUrl';
import { SignedInRows } from './SignedInRows';

const UNAVAILABLE_ROW = {
  icon: CloudOff,
  tone: 'muted',
  title: 'Online backup is not available',
  caption: 'This build of Morrow has no backup server.',
};
const INVITATION_ROW = {
  icon: CloudUpload,
  title: 'Sign in to back up',
  caption: 'Optional and free. Keeps your diary safe if this phone is lost.',
  onPress: () => router.navigate('/sign-in'),
};
const STOPPED_ROW = {
  ...INVITATION_ROW,
  icon: CloudOff,
  tone: 'accent',
  caption: 'Backup has stopped. Your diary is safe on this phone.',
};

export function AccountSection() {
  const hasServer = useServerUrl() !== null;
  const statusQuery = useBackupStatus();

  function renderStatus(status) {
    if (hasServer && status.isSignedIn) return <SignedInRows status={status} />;
    const signInRow = status.hasStopped ? STOPPED_ROW : INVITATION_ROW;
    return (
      <RowGroup>
        <Row {...(hasServer ? signInRow : UNAVAILABLE_ROW)} />
      </RowGroup>
    );
  }

  return (
    <Section title="Online backup">
      <QueryState queries={[statusQuery]}>{renderStatus}</QueryState>
    </Section>
  );
}
