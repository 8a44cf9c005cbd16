import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { FAQ_GROUPS } from '@/constants/help/faqGroups';
import { searchHelpItems } from '@/lib/helpSearch';
import { formatCount } from '@/lib/text';
import { FaqSection } from './FaqSection';
import { SearchInput } from './SearchInput';

const FAQ_ITEMS = FAQ_GROUPS.flatMap((group) => group.items);

function SearchResults({ query, onClear }) {
  const items = searchHelpItems(FAQ_ITEMS, query);
  const title =
    items.length > 0 ? `${formatCount(items.length, 'answer')} found` : 'No answers found';
  useAnnouncement(title);

  if (items.length > 0) return <FaqSection title={title} items={items} />;
  return (
    <StateMessage
      icon={SearchX}
      title={title}
      message="Try a single word, like “alarm” or “drinks”. Your doctor or nurse can help too."
    >
      <Button label="Show all questions" variant="soft" onPress={onClear} />
    </StateMessage>
  );
}

export function FaqList() {
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchInput label="Search questions" value={query} onChange={setQuery} />
      {query.trim() === '' ? (
        FAQ_GROUPS.map((group) => <FaqSection key={group.title} {...group} />)
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
    </>
  );
}
