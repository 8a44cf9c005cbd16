import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

/**
 * Shows one page at a time, so that two years of nights draw as fast as one month.
 *
 * @param {object} props
 * @param {string} props.pageName Completes the button labels: "Next month".
 * @param {(pageIndex: number) => string} props.getTitle
 * @param {(pageIndex: number) => import('react').ReactNode} props.children
 */
export function PagedCard({ pageName, pageCount, initialIndex = 0, getTitle, children }) {
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // A sync can remove pages while the card is shown.
  const pageIndex = Math.min(selectedIndex, pageCount - 1);

  function showPage(index) {
    setSelectedIndex(index);
    AccessibilityInfo.announceForAccessibility(getTitle(index));
  }

  return (
    <Card className="gap-2 pt-2">
      <View className="min-h-11 flex-row items-center">
        <Text role="heading" variant="subheading" className="flex-1">
          {getTitle(pageIndex)}
        </Text>
        {pageCount > 1 && (
          <View className="-mr-2 flex-row">
            <IconButton
              icon={ChevronLeft}
              label={`Previous ${pageName}`}
              disabled={pageIndex === 0}
              onPress={() => showPage(pageIndex - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={`Next ${pageName}`}
              disabled={pageIndex === pageCount - 1}
              onPress={() => showPage(pageIndex + 1)}
            />
          </View>
        )}
      </View>
      {children(pageIndex)}
    </Card>
  );
}
