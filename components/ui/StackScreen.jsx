import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from './HeaderBar';
import { useReturnToOrigin } from './moreShortcuts';
import { ScrollContent } from './ScrollContent';

/**
 * A screen of the More stack.
 *
 * @param {object} props
 * @param {boolean} [props.showsDiaryOwner] False where the content is the same for every diary.
 * @param {import('react').ReactNode} [props.footer] Follows the scrolling content and stays in view.
 */
export function StackScreen({ title, showsDiaryOwner = true, footer, children }) {
  const insets = useSafeAreaInsets();
  useReturnToOrigin();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <HeaderBar
        title={title}
        buttonIcon={ChevronLeft}
        buttonLabel="Back"
        onButtonPress={() => (router.canGoBack() ? router.back() : router.replace('/more'))}
        showsDiaryOwner={showsDiaryOwner}
      />
      <ScrollContent>{children}</ScrollContent>
      {footer}
    </View>
  );
}
