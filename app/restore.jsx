import { FileErrorStep } from '@/components/backup-file/FileErrorStep';
import { RestoreFlow } from '@/components/backup-file/RestoreFlow';
import { RestoreSheet } from '@/components/backup-file/RestoreSheet';
import { SourceStep } from '@/components/backup-file/SourceStep';
import { TransferMessage } from '@/components/ui/TransferMessage';
import { useOpenBackupFile } from '@/hooks/useBackupFile';

export default function RestoreScreen() {
  const opening = useOpenBackupFile();
  const chooseFile = () => opening.submit();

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
