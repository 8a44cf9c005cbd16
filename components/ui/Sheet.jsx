import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardDialog } from './DiscardDialog';
import { HeaderBar } from './HeaderBar';
import { ScrollContent } from './ScrollContent';

// Before iOS 26, the status bar above a sheet stands on black.
const HAS_BLACK_BACKDROP = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 26;

function closeSheet() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * The frame of a modal route.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.subtitle] Goes below the title.
 * @param {import('react').ReactNode} [props.footer] Stays in view, above the keyboard.
 * @param {boolean} [props.hasUnsavedChanges] Close, Back and the swipe then ask first.
 * @param {boolean} [props.isComplete] Closes the sheet without asking; set it after a save.
 * @param {string} [props.completionHref] Where completion leads, if not back.
 * @param {boolean} [props.showsDiaryOwner] False where the content is the same for every diary.
 */
export function Sheet({
  title,
  subtitle,
  footer,
  hasUnsavedChanges = false,
  isComplete = false,
  completionHref,
  showsDiaryOwner = true,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const [footerHeight, setFooterHeight] = useState(0);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges && !isComplete, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!isComplete) return;
    if (completionHref) router.dismissTo(completionHref);
    else closeSheet();
  }, [isComplete, completionHref]);

  return (
    // An iOS sheet starts below the status bar; Android's fills the screen.
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: Platform.OS === 'ios' ? 4 : insets.top }}
    >
      {HAS_BLACK_BACKDROP && <StatusBar style="light" />}
      <HeaderBar
        title={title}
        buttonIcon={X}
        buttonLabel="Close"
        onButtonPress={closeSheet}
        showsDiaryOwner={showsDiaryOwner}
      >
        {subtitle}
      </HeaderBar>
      <ScrollContent ref={scrollRef} footerHeight={footerHeight}>
        {children}
      </ScrollContent>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
          {Boolean(footer) && (
            <View
              className="gap-2 border-t border-border px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardStickyView>
      {blockedAction && (
        <DiscardDialog
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </View>
  );
}
