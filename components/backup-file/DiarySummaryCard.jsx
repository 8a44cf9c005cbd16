import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { summarizeDiary } from '@/lib/backupFile/diaries';
import { formatCount, pluralize } from '@/lib/text';

function Figure({ count, noun }) {
  return (
    <View accessible aria-label={formatCount(count, noun)} className="min-w-[28%] grow">
      <Text variant="figure">{count}</Text>
      <Text variant="caption">{pluralize(count, noun)}</Text>
    </View>
  );
}

/** @param {{ diary: import('@/lib/backupFile/diaries').BackupDiary }} props */
export function DiarySummaryCard({ diary }) {
  const { formatRange } = useDateFormats();
  const { nightCount, nightRange, medicationCount, badgeCount } = summarizeDiary(diary);

  return (
    <Card>
      <Row
        icon={BookOpen}
        title={`${diary.profile.nickname}’s diary`}
        caption={nightRange ? formatRange(nightRange, 'dateShort') : 'No nights recorded yet'}
        className="min-h-0 py-0"
      />
      <View className="flex-row flex-wrap gap-3 border-t border-border px-1 pt-3">
        <Figure count={nightCount} noun="night" />
        <Figure count={medicationCount} noun="medication" />
        <Figure count={badgeCount} noun="badge" />
      </View>
    </Card>
  );
}
