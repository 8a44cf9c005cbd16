import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { ApiError } from '@/api/client';
import { BackupNotDeletedDialog } from '@/components/account/BackupNotDeletedDialog';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { StepHeading } from '@/components/ui/StepHeading';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useDeleteAllData } from '@/hooks/useAccountMutations';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { deletionFormSchema } from '@/schemas/accountForms';
import { SignInRequiredError } from '@/sync/dataDeletion';

export default function DeleteDataScreen() {
  const hasProfile = useActiveProfile() !== null;
  const account = useBackupStatus().data?.account;
  const deletion = useDeleteAllData();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { confirmation: '' },
  });
  const submit = handleSubmit(() => deletion.mutate({ isPhoneOnly: false }));

  const needsSignIn = deletion.error instanceof SignInRequiredError;
  const isBackupRemaining = needsSignIn || deletion.error instanceof ApiError;

  return (
    <Sheet
      title="Delete all data"
      showsDiaryOwner={false}
      isComplete={!hasProfile}
      footer={
        <>
          {deletion.isError && !isBackupRemaining && (
            <Notice tone="error" message="Not everything could be deleted. Please try again." />
          )}
          <Button
            label="Delete everything"
            variant="destructive"
            isBusy={deletion.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <StepHeading
        icon={Trash}
        tone="destructive"
        title="This cannot be undone"
        message="Everything below is deleted for good, and Morrow starts afresh."
      />
      <DeletionSummary account={account} />
      <Card>
        <TextField
          control={control}
          name="confirmation"
          label="Type DELETE"
          hint="So that it cannot happen by accident."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      {isBackupRemaining && (
        <BackupNotDeletedDialog
          email={account?.email}
          needsSignIn={needsSignIn}
          onRetry={submit}
          onDeletePhoneOnly={() => deletion.mutate({ isPhoneOnly: true })}
          onClose={deletion.reset}
        />
      )}
    </Sheet>
  );
}
