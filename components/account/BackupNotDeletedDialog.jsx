import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

export function BackupNotDeletedDialog({
  email,
  needsSignIn,
  onRetry,
  onDeletePhoneOnly,
  onClose,
}) {
  const cause = needsSignIn
    ? `Sign in as ${email} to delete it.`
    : 'The backup server did not confirm it. Check your internet connection, or try again later.';

  function openSignIn() {
    onClose();
    router.navigate('/sign-in');
  }

  return (
    <Dialog
      title="The backup is not deleted yet"
      message={`${cause} If you delete from this phone only, the backup stays in your account.`}
      onClose={onClose}
    >
      {needsSignIn ? (
        <Button label="Sign in" onPress={openSignIn} />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      <Button
        label="Delete from this phone only"
        variant="plainDestructive"
        onPress={onDeletePhoneOnly}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
