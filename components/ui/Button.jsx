import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'primaryForeground' },
  soft: { className: 'bg-primary-soft', color: 'primary' },
  plain: { className: 'min-h-11', color: 'primary' },
  destructive: { className: 'bg-destructive', color: 'destructiveForeground' },
  plainDestructive: { className: 'min-h-11', color: 'destructive' },
  dry: { className: 'bg-dry', color: 'dryForeground' },
  wet: { className: 'bg-wet', color: 'wetForeground' },
};

/** @param {{ label: string, variant?: keyof typeof VARIANTS, isBusy?: boolean }} props */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  className,
  ...props
}) {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={twMerge(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 active:opacity-70',
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon as={icon} color={color} size={22} />}
      <Text variant="subheading" className="shrink text-center" style={{ color: colors[color] }}>
        {label}
      </Text>
    </Pressable>
  );
}
