import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/context/LocaleContext';
import { formatNoteLabel } from '@/lib/report/reportModel';
import { formatCount } from '@/lib/text';
import { PagedCard } from './PagedCard';

const NOTES_PER_PAGE = 10;

export function NotesPreview({ notedNights }) {
  const dateFormats = useDateFormats();
  const noteCount = notedNights.length;
  const pageCount = Math.ceil(noteCount / NOTES_PER_PAGE);
  const getTitle = (pageIndex) =>
    formatCount(noteCount, 'note') +
    (pageCount > 1 ? `, page ${pageIndex + 1} of ${pageCount}` : '');

  return (
    <PagedCard pageName="notes" pageCount={pageCount} getTitle={getTitle}>
      {(pageIndex) =>
        notedNights
          .slice(pageIndex * NOTES_PER_PAGE, (pageIndex + 1) * NOTES_PER_PAGE)
          .map((night) => (
            <View key={night.nightDate} accessible className="border-t border-border pt-2">
              <Text variant="caption">{formatNoteLabel(night, dateFormats)}</Text>
              <Text>{night.note}</Text>
            </View>
          ))
      }
    </PagedCard>
  );
}
