import MoonStar from 'lucide-react-native/icons/moon-star';
import { openCheckIn } from '@/components/check-in/openCheckIn';
import { Row } from '@/components/ui/Row';
import { useCheckInSource } from '@/hooks/useCheckIn';

function describeTonight(source) {
  if (source?.nightRecord) return `Recorded as ${source.nightRecord.outcome}`;
  return source?.draft
    ? 'Evening details saved for the morning'
    : 'Note drinks and medication at bedtime';
}

export function TonightRow({ nightDate }) {
  const { data: source } = useCheckInSource(nightDate);

  return (
    <Row
      icon={MoonStar}
      title="Tonight"
      caption={describeTonight(source)}
      onPress={() => openCheckIn(nightDate)}
      className="-mb-3 border-t border-border"
    />
  );
}
