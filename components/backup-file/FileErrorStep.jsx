import FileX from 'lucide-react-native/icons/file-x';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { describeFileError } from './fileErrorMessages';
import { RestoreSheet } from './RestoreSheet';

export function FileErrorStep({ error, onChooseFile }) {
  const { title, message } = describeFileError(error);
  useAnnouncement(title);

  return (
    <RestoreSheet>
      <StateMessage icon={FileX} tone="accent" title={title} message={message}>
        <Button label="Choose another file" onPress={onChooseFile} />
      </StateMessage>
      <Notice message="Nothing on this phone has been changed." />
    </RestoreSheet>
  );
}
