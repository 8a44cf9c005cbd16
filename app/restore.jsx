import { Redirect } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { TransferMessage } from '@/components/account/TransferMessage';
import { FileErrorStep } from '@/components/backup-file/FileErrorStep';
import { RestoreFlow } from '@/components/backup-file/RestoreFlow';
import { RestoreSheet } from '@/components/backup-file/RestoreSheet';
import { SourceStep } from '@/components/backup-file/SourceStep';
import { useActiveProfile } from '@/context/ProfilesContext';
import { useOpenBackupFile } from '@/hooks/useBackupFile';

export default function RestoreScreen() {
  const hasProfile = useActiveProfile() !== null;
  const isOnlyRoute = useNavigationState((state) => state.routes.length === 1);
  const opening = useOpenBackupFile();
  const chooseFile = () => opening.submit();

  // The first diary removes Setup from under this sheet, which leaves nothing to close onto.
  if (hasProfile && isOnlyRoute) return <Redirect href="/" />;
  if (opening.isPending) {
    return (
      <RestoreSheet>
        <TransferMessage title="Opening the file" message="Morrow checks all of it first." />
      </RestoreSheet>
    );
  }
  if (opening.isError) return <FileErrorStep error={opening.error} onChooseFile={chooseFile} />;
  if (opening.data) return <RestoreFlow backup={opening.data} onChooseFile={chooseFile} />;
  return <SourceStep onChooseFile={chooseFile} />;
}
