import * as AlertDialog from '@rn-primitives/alert-dialog';
import { Fragment, useEffect, useId } from 'react';
import { Keyboard, Platform, Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { twMerge } from 'tailwind-merge';
import { useAppLockState } from '@/context/AppLockContext';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

// On iOS a sheet is a view controller above the portal host; only a window overlay covers it.
const TopLayer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

const PLACEMENTS = {
  center: { overlay: 'justify-center px-6', content: 'max-w-sm rounded-3xl' },
  bottom: { overlay: 'justify-end', content: 'rounded-t-3xl' },
};

/**
 * Open for as long as it is mounted. Android's Back calls `onClose`. `children` render in a portal,
 * outside the navigator.
 *
 * @param {{ title: string, message?: string, placement?: keyof typeof PLACEMENTS }} props
 */
export function Dialog({ title, message, placement = 'center', onClose, children }) {
  const { isLocked } = useAppLockState();
  const dialogId = useId();
  const insets = useSafeAreaInsets();
  const { overlay, content } = PLACEMENTS[placement];
  const isAtBottom = placement === 'bottom';

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // On iOS, a dialog that mounts after the lock overlay would lie above it.
  if (isLocked) return null;

  return (
    <AlertDialog.Root open onOpenChange={onClose} className="absolute">
      <AlertDialog.Portal>
        {/* The portal host has no keys, so without one a dialog would reuse the previous one's state. */}
        <TopLayer key={dialogId}>
          <ThemeScope className="absolute inset-0">
            <AlertDialog.Overlay
              className={twMerge('absolute inset-0 items-center bg-scrim', overlay)}
              style={{ paddingTop: insets.top, paddingBottom: isAtBottom ? 0 : insets.bottom }}
            >
              {isAtBottom && (
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  onPress={onClose}
                  className="absolute inset-0"
                />
              )}
              <AlertDialog.Content className={twMerge('max-h-full w-full bg-card', content)}>
                <ScrollView
                  bounces={false}
                  style={{ flexGrow: 0, marginBottom: isAtBottom ? insets.bottom : 0 }}
                  contentContainerClassName="gap-2 p-5"
                >
                  <AlertDialog.Title asChild>
                    <Text role="heading" variant="heading">
                      {title}
                    </Text>
                  </AlertDialog.Title>
                  {Boolean(message) && (
                    <AlertDialog.Description asChild>
                      <Text variant="secondary" className="pb-2">
                        {message}
                      </Text>
                    </AlertDialog.Description>
                  )}
                  {children}
                </ScrollView>
              </AlertDialog.Content>
            </AlertDialog.Overlay>
          </ThemeScope>
        </TopLayer>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
