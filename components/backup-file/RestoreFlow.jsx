import { useState } from 'react';
import { SamePersonQuestion } from '@/components/diaries/SamePersonQuestion';
import { Button } from '@/components/ui/Button';
import { TransferMessage } from '@/components/ui/TransferMessage';
import { useRestoreDiaries } from '@/hooks/useBackupFile';
import { findUnansweredQuestion } from '@/lib/records/profileMatching';
import { PreviewStep } from './PreviewStep';
import { RestoredStep } from './RestoredStep';
import { RestoreSheet } from './RestoreSheet';

/** Shows a validated file, asks each open question, then restores. Until then nothing is written. */
export function RestoreFlow({ backup, onChooseFile }) {
  const { diaries, localProfiles } = backup;
  const fileProfiles = diaries.map(({ profile }) => profile);
  const [question, setQuestion] = useState(null);
  const restore = useRestoreDiaries();

  function askOrRestore(targetProfileIds) {
    const nextQuestion = findUnansweredQuestion(fileProfiles, localProfiles, targetProfileIds);
    setQuestion(nextQuestion && { ...nextQuestion, targetProfileIds });
    if (!nextQuestion) restore.submit({ diaries, targetProfileIds });
  }

  if (restore.isSuccess) return <RestoredStep backup={backup} storedCount={restore.data} />;
  if (restore.isPending) {
    return (
      <RestoreSheet>
        <TransferMessage title="Restoring" message="A long diary can take a few seconds." />
      </RestoreSheet>
    );
  }
  if (question) {
    const { profile, candidateProfiles, targetProfileIds } = question;
    return (
      <RestoreSheet>
        <SamePersonQuestion
          profile={profile}
          candidateProfiles={candidateProfiles}
          message={`The file has a diary for ${profile.nickname} that is not on this phone.`}
          onAnswer={(targetId) => askOrRestore({ ...targetProfileIds, [profile.id]: targetId })}
        />
        <Button label="Back" variant="plain" onPress={() => setQuestion(null)} />
      </RestoreSheet>
    );
  }
  return (
    <PreviewStep
      backup={backup}
      hasQuestion={
        findUnansweredQuestion(fileProfiles, localProfiles, backup.targetProfileIds) !== null
      }
      hasFailed={restore.isError}
      onConfirm={() => askOrRestore(backup.targetProfileIds)}
      onChooseFile={onChooseFile}
    />
  );
}
