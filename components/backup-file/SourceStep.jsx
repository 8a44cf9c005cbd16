import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Mail from 'lucide-react-native/icons/mail';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepHeading } from '@/components/ui/StepHeading';
import { useActiveProfile } from '@/context/ProfilesContext';
import { RestoreSheet } from './RestoreSheet';

/** Once a diary exists, Settings offers sign-in, so only the file is offered here. */
export function SourceStep({ onChooseFile }) {
  const hasProfile = useActiveProfile() !== null;

  return (
    <RestoreSheet>
      <StepHeading
        icon={ArchiveRestore}
        title={hasProfile ? 'Restore from a file' : 'Bring your diary with you'}
        message={
          hasProfile
            ? 'You will see what the file holds before anything is added to this phone.'
            : 'Pick up where you left off, or keep a new diary safe from its first night.'
        }
      />
      <RowGroup>
        {!hasProfile && (
          <Row
            icon={Mail}
            title="Sign in with email"
            caption="Restore an online backup, or start one. Free, with no password."
            onPress={() => router.replace('/sign-in')}
          />
        )}
        <Row
          icon={FolderOpen}
          tone="accent"
          title="Choose a backup file"
          caption="Its name starts with “morrow-backup”."
          onPress={onChooseFile}
        />
      </RowGroup>
      <Notice message="A backup file is not encrypted. Anyone who has it can read it, so delete copies that you no longer need." />
    </RestoreSheet>
  );
}
