import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { AccountSheet } from '@/components/account/AccountSheet';
import { FirstSyncStep } from '@/components/account/FirstSyncStep';
import { SignInFlow } from '@/components/account/SignInFlow';
import { LoadingSheet } from '@/components/ui/LoadingSheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { useServerUrl } from '@/hooks/useServerUrl';

export default function SignInScreen() {
  const hasServer = useServerUrl() !== null;
  const statusQuery = useBackupStatus();
  const [isRestore] = useState(useActiveProfile() === null);
  const status = statusQuery.data;

  if (!hasServer) {
    return (
      <AccountSheet>
        <StateMessage
          icon={CloudOff}
          tone="muted"
          title="Sign-in is not available"
          message="This build of Morrow has no backup server. You can still save and restore a backup file."
        />
      </AccountSheet>
    );
  }
  if (!status) {
    return <LoadingSheet title="Backup" showsDiaryOwner={false} queries={[statusQuery]} />;
  }
  if (status.isSignedIn) return <FirstSyncStep status={status} isRestore={isRestore} />;
  return <SignInFlow lastEmail={status.account?.email ?? ''} />;
}
