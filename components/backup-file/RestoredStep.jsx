import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { StepHeading } from '@/components/ui/StepHeading';
import { DiarySummaryCard } from './DiarySummaryCard';
import { RestoreSheet } from './RestoreSheet';

function getRestoredTitle(diaries) {
  return diaries.length === 1 ? 'Your diary is back' : 'Your diaries are back';
}

export function RestoredStep({ backup: { diaries }, storedCount }) {
  const [isComplete, setIsComplete] = useState(false);

  return (
    <RestoreSheet
      isComplete={isComplete}
      footer={<Button label="Done" onPress={() => setIsComplete(true)} />}
    >
      <StepHeading
        icon={CircleCheck}
        tone="dry"
        title={storedCount > 0 ? getRestoredTitle(diaries) : 'Already up to date'}
        message={
          storedCount > 0
            ? 'Everything in the file is now on this phone.'
            : 'The file held nothing new, so nothing was changed.'
        }
      />
      {diaries.map((diary) => (
        <DiarySummaryCard key={diary.profile.id} diary={diary} />
      ))}
    </RestoreSheet>
  );
}
