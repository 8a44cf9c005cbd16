import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { ChoiceQuestion } from '@/components/ui/ChoiceQuestion';
import { useDateFormats } from '@/context/LocaleContext';

/**
 * Asks whether `profile` is one of `candidateProfiles`.
 *
 * @param {object} props
 * @param {string} props.message Says where each diary is: on this phone, in the account or in a file.
 * @param {(candidateProfileId: string | null) => void} props.onAnswer `null` is someone else.
 */
export function SamePersonQuestion({ profile, candidateProfiles, message, isBusy, onAnswer }) {
  const { formatDate } = useDateFormats();
  const samePersonOptions = candidateProfiles.map(({ id, nickname, treatmentStart }) => ({
    value: id,
    icon: UserCheck,
    title: `Same person as ${nickname}`,
    caption: `Join it with the diary that starts on ${formatDate(treatmentStart, 'dateShort')}. Where both have a night, the later edit is kept.`,
  }));
  const someoneElseOption = {
    value: null,
    icon: UserPlus,
    tone: 'accent',
    title: 'Someone else',
    caption: 'Keep it as a separate diary.',
  };

  return (
    <ChoiceQuestion
      key={profile.id}
      icon={Users}
      title={`Who is ${profile.nickname}?`}
      message={message}
      options={[...samePersonOptions, someoneElseOption]}
      isBusy={isBusy}
      onAnswer={onAnswer}
    />
  );
}
