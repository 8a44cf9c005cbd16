import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eraser from 'lucide-react-native/icons/eraser';
import { ChoiceQuestion } from '@/components/ui/ChoiceQuestion';
import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/lib/text';

/** @param {{ onAnswer: (shouldKeepDiaries: boolean) => void }} props */
export function AccountSwitchQuestion({ accountSwitch, email, onAnswer }) {
  const { previousEmail, localProfiles, unsyncedCount } = accountSwitch;
  const nicknames = localProfiles.map(({ nickname }) => nickname).join(', ');
  // Signing in after "Delete all data" on another phone creates a new account for the same email.
  const isBackupDeleted = previousEmail === email;

  function describeRemoval() {
    if (isBackupDeleted) return 'The old backup is gone, so removing loses every record.';
    if (unsyncedCount === 0) return `Every record was backed up to ${previousEmail}.`;
    return `${formatCount(unsyncedCount, 'record')} never reached that backup and would be lost if removed.`;
  }

  return (
    <ChoiceQuestion
      icon={ArrowLeftRight}
      title={isBackupDeleted ? 'The old backup was deleted' : 'This is a different account'}
      message={`This phone last backed up to ${previousEmail}. What should happen to its diaries (${nicknames})?`}
      options={[
        {
          value: true,
          icon: CloudUpload,
          title: 'Copy into this account',
          caption: `They stay on this phone and are backed up to ${email}.`,
        },
        {
          value: false,
          icon: Eraser,
          tone: 'destructive',
          title: 'Remove from this phone',
          caption: 'Only this account’s diaries will show here.',
        },
      ]}
      onAnswer={onAnswer}
    >
      <Notice
        tone={isBackupDeleted || unsyncedCount > 0 ? 'warning' : 'info'}
        message={describeRemoval()}
      />
    </ChoiceQuestion>
  );
}
