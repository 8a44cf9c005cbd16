import FileCheck from 'lucide-react-native/icons/file-check';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StepHeading } from '@/components/ui/StepHeading';
import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { useDateFormats } from '@/context/LocaleContext';
import { DiarySummaryCard } from './DiarySummaryCard';
import { RestoreSheet } from './RestoreSheet';

export function PreviewStep({ backup, hasQuestion, hasFailed, onConfirm, onChooseFile }) {
  const { formatTimestamp } = useDateFormats();
  const { savedAt, diaries, localProfiles } = backup;

  const footer = (
    <>
      {hasFailed && (
        <Notice
          tone="error"
          message={`The restore did not finish, and nothing was changed. ${FREE_SPACE_ADVICE}`}
        />
      )}
      <Button label={hasQuestion ? 'Continue' : 'Restore'} onPress={onConfirm} />
    </>
  );

  return (
    <RestoreSheet footer={footer}>
      <StepHeading
        icon={FileCheck}
        tone="dry"
        title={`This file holds ${diaries.length === 1 ? '1 diary' : `${diaries.length} diaries`}`}
        message={`Saved on ${formatTimestamp(savedAt, 'dateLong')}`}
      />
      {diaries.map((diary) => (
        <DiarySummaryCard key={diary.profile.id} diary={diary} />
      ))}
      {localProfiles.length > 0 && (
        <Notice message="Where this phone and the file have the same night, the later edit is kept. Anything that you removed since the file was saved comes back." />
      )}
      <Button label="Choose another file" variant="plain" onPress={onChooseFile} />
    </RestoreSheet>
  );
}
