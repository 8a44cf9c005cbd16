import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { IconChip } from './IconChip';
import { Text } from './Text';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-3';

/** With `onPress` the row is a button, and `trailing` defaults to a chevron. */
export function Row({ icon, tone, title, caption, trailing, onPress, className, ...props }) {
  const content = (
    <>
      {icon && <IconChip icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      </View>
      {trailing ?? (onPress && <Icon as={ChevronRight} />)}
    </>
  );

  if (!onPress) {
    return (
      <View className={twMerge(ROW_CLASS_NAME, className)} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={caption ? `${title}, ${caption}` : title}
      onPress={onPress}
      className={twMerge(ROW_CLASS_NAME, 'active:opacity-60', className)}
      {...props}
    >
      {content}
    </Pressable>
  );
}
