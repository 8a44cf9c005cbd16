import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { twMerge } from 'tailwind-merge';

const KEYBOARD_GAP = 24;

/**
 * The padded, scrolling body of a screen, which keeps the focused input above the keyboard.
 *
 * @param {{ footerHeight?: number }} props The height of a footer that also sits above the keyboard.
 */
export function ScrollContent({ footerHeight = 0, className, children, ...props }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + KEYBOARD_GAP}
      // A screen without controls can then be scrolled with a hardware keyboard.
      focusable
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      {...props}
    >
      <View className={twMerge('grow gap-3 px-4 pb-6', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
