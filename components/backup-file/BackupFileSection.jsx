import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import { ActivityIndicator } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { useShareBackupFile } from '@/hooks/useBackupFile';
import { useThemeColors } from '@/hooks/useThemeColors';

export function BackupFileSection() {
  const colors = useThemeColors();
  const sharing = useShareBackupFile();

  return (
    <Section title="Backup file">
      <RowGroup>
        <Row
          icon={FileDown}
          tone="dry"
          title="Save a backup file"
          caption="Holds every diary. It is not encrypted, so keep it somewhere private."
          aria-busy={sharing.isPending}
          disabled={sharing.isPending}
          trailing={
            sharing.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null
          }
          onPress={() => sharing.submit()}
        />
        <Row
          icon={ArchiveRestore}
          tone="accent"
          title="Restore from a file"
          caption="Adds its diaries to this phone."
          onPress={() => router.navigate('/restore')}
        />
      </RowGroup>
      {sharing.isError && (
        <Notice tone="error" message={`The backup file could not be made. ${FREE_SPACE_ADVICE}`} />
      )}
    </Section>
  );
}
