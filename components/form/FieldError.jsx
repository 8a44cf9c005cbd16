import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text role="alert" variant="caption" className="font-label text-destructive">
      {message}
    </Text>
  );
}
