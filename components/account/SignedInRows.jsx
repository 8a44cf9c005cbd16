import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNow } from '@/context/ClockContext';
import { useDateFormats } from '@/context/LocaleContext';
import { useSignOut } from '@/hooks/useAccountMutations';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSyncQuery } from '@/hooks/useSync';
import { formatPlainDate, formatPlainTime } from '@/lib/dates/plainDates';
import { formatCount } from '@/lib/text';
import { SignOutErrorNotice } from './SignOutErrorNotice';

function describeLastBackup(lastBackupAt, now, { formatDate, formatTime }) {
  if (!lastBackupAt) return 'The first backup has not finished yet';
  const instant = new Date(lastBackupAt);
  const date = formatPlainDate(instant);
  const dayText = date === formatPlainDate(now) ? 'today' : formatDate(date, 'dateShort');
  return `Last backup ${dayText} at ${formatTime(formatPlainTime(instant))}`;
}

/** @param {{ status: import('@/db/account').BackupStatus }} props */
export function SignedInRows({ status: { account, lastBackupAt, unsyncedCount } }) {
  const now = useNow();
  const dateFormats = useDateFormats();
  const isOnline = useIsOnline();
  const syncQuery = useSyncQuery();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  const isBackedUp = unsyncedCount === 0;
  const changesText = formatCount(unsyncedCount, 'change');
  const signOutWarning = isBackedUp ? '' : ` ${changesText} will wait until you sign in again.`;

  return (
    <>
      <RowGroup>
        <Row icon={UserRound} title="Signed in" caption={account.email} />
        <View className="gap-2 pb-3">
          <Row
            icon={isBackedUp ? CloudCheck : CloudUpload}
            tone={isBackedUp ? 'dry' : 'accent'}
            title={isBackedUp ? 'Everything is backed up' : `${changesText} waiting`}
            caption={describeLastBackup(lastBackupAt, now, dateFormats)}
            className="pb-1"
          />
          {!isOnline && (
            <Notice message="This phone is offline. Backup carries on when it reconnects." />
          )}
          {isOnline && syncQuery.isError && !syncQuery.isFetching && (
            <Notice
              tone="error"
              message="The latest backup did not finish. Your diary is safe on this phone, and Morrow will try again."
            />
          )}
          <Button
            label="Back up now"
            variant="soft"
            disabled={!isOnline}
            isBusy={syncQuery.isFetching}
            onPress={() => syncQuery.refetch()}
          />
        </View>
        <Row
          icon={LogOut}
          tone="muted"
          title="Sign out"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </RowGroup>
      {signOut.isError && <SignOutErrorNotice />}
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message={`Your diary stays on this phone, and the backup stays in your account.${signOutWarning}`}
          confirmLabel="Yes, sign out"
          onConfirm={() => signOut.mutate()}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
