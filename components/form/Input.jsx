import { Platform, TextInput } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';

export function Input({ isInvalid = false, className, ...props }) {
  const colors = useThemeColors();

  return (
    <TextInput
      style={{ color: colors.foreground }}
      placeholderTextColor={colors.mutedForeground}
      // Only iOS makes the selection translucent by itself.
      selectionColor={Platform.OS === 'android' ? colors.selection : colors.primary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // A line height would misplace the text of a one-line input on iOS, so only the size is set.
      className={twMerge(
        'min-h-[52px] rounded-2xl border-2 bg-card px-4 py-3 font-body text-[16px]',
        isInvalid ? 'border-destructive' : 'border-border focus:border-primary',
        className,
      )}
      {...props}
    />
  );
}
