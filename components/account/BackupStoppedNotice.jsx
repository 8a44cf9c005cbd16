import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useBackupStatus } from '@/hooks/useBackupStatus';

/** Renders nothing unless the session ended without the user signing out. */
export function BackupStoppedNotice() {
  if (!useBackupStatus().data?.hasStopped) return null;

  return (
    <Notice
      tone="warning"
      message="Backup has stopped. Your diary is safe on this phone. Sign in again to carry on backing it up."
    >
      <Button
        label="Sign in again"
        variant="plain"
        className="bg-card"
        onPress={() => router.navigate('/sign-in')}
      />
    </Notice>
  );
}
