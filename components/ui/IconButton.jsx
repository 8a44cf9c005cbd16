import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';

export function IconButton({
  icon,
  label,
  color = 'foreground',
  disabled = false,
  className,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={twMerge(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        disabled && 'opacity-30',
        className,
      )}
      {...props}
    >
      <Icon as={icon} color={color} size={22} />
    </Pressable>
  );
}
