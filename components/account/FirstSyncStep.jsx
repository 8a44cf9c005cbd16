import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { TransferMessage } from '@/components/ui/TransferMessage';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useSignOut } from '@/hooks/useAccountMutations';
import { useNightCount } from '@/hooks/useBackupStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncQuery } from '@/hooks/useSync';
import { formatCount } from '@/lib/text';
import { AccountSheet } from './AccountSheet';
import { SignOutErrorNotice } from './SignOutErrorNotice';

/** @param {{ status: import('@/db/account').BackupStatus, isRestore: boolean }} props */
export function FirstSyncStep({ status: { account, lastBackupAt }, isRestore }) {
  const hasProfile = useActiveProfile() !== null;
  const nightCount = useNightCount().data ?? 0;
  const isOnline = useIsOnline();
  const syncQuery = useSyncQuery();
  const signOut = useSignOut();
  const [isComplete, setIsComplete] = useState(false);
  const nightsText = formatCount(nightCount, 'night');

  function renderState() {
    if (!hasProfile) {
      return (
        <StateMessage
          icon={CloudCheck}
          tone="dry"
          title="You are signed in"
          message={`${account.email} has no diary yet. Set one up, and it will be backed up as you go.`}
        >
          {signOut.isError && <SignOutErrorNotice />}
          <Button label="Set up a diary" onPress={() => setIsComplete(true)} />
          <Button label="Use a different email" variant="plain" onPress={() => signOut.mutate()} />
        </StateMessage>
      );
    }
    if (lastBackupAt) {
      return (
        <StateMessage
          icon={CloudCheck}
          tone="dry"
          title={isRestore ? 'Your diary is back' : 'Backup is on'}
          message={`This phone holds ${nightsText}. Each new check-in is backed up to ${account.email}.`}
        >
          <Button label="Done" onPress={() => setIsComplete(true)} />
        </StateMessage>
      );
    }
    if (!syncQuery.isFetching && (syncQuery.isError || !isOnline)) {
      return (
        <StateMessage
          icon={CloudOff}
          tone="accent"
          title={isRestore ? 'The restore has paused' : 'The backup has paused'}
          message="Nothing is lost. Check your internet connection, and it will carry on from where it stopped."
        >
          <Button label="Try again" onPress={() => syncQuery.refetch()} />
        </StateMessage>
      );
    }
    return (
      <TransferMessage
        title={isRestore ? 'Restoring your diary' : 'Backing up your diary'}
        message={isRestore ? `${nightsText} so far` : 'You can close this. The backup carries on.'}
      />
    );
  }

  return (
    <AccountSheet isComplete={isComplete}>
      <View className="grow justify-center pb-16">{renderState()}</View>
    </AccountSheet>
  );
}
