import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useProfiles } from '@/context/ProfilesContext';

export function DeletionSummary({ account }) {
  const nicknames = useProfiles().map(({ nickname }) => nickname);

  return (
    <RowGroup>
      <Row
        icon={BookOpen}
        tone="muted"
        title={`${nicknames.length === 1 ? 'The diary' : 'The diaries'} of ${nicknames.join(', ')}`}
        caption="Every night, note, medication and badge."
      />
      <Row
        icon={Smartphone}
        tone="muted"
        title="Reminders and settings"
        caption="Files that you saved or shared elsewhere are kept."
      />
      {account && (
        <Row
          icon={Cloud}
          tone="muted"
          title="Your account and its backup"
          caption={`For ${account.email}. Other phones keep their own copy.`}
        />
      )}
    </RowGroup>
  );
}
