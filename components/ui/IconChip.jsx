import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { useHasLargeText } from './useHasLargeText';

const TONES = {
  primary: { className: 'bg-primary-soft', color: 'primary' },
  dry: { className: 'bg-dry-soft', color: 'dryText' },
  wet: { className: 'bg-wet-soft', color: 'wetText' },
  medication: { className: 'bg-medication-soft', color: 'medication' },
  accent: { className: 'bg-accent-soft', color: 'accentText' },
  destructive: { className: 'bg-destructive-soft', color: 'destructive' },
  muted: { className: 'bg-muted', color: 'mutedForeground' },
};

/**
 * A small chip stands beside text, and gives up its width when that text is large.
 *
 * @param {{ icon: import('react').ComponentType, tone?: keyof typeof TONES, isLarge?: boolean }} props
 */
export function IconChip({ icon, tone = 'primary', isLarge = false }) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText && !isLarge) return null;

  const { className, color } = TONES[tone];
  return (
    <View
      className={twMerge(
        'items-center justify-center',
        isLarge ? 'size-16 rounded-3xl' : 'size-10 rounded-[14px]',
        className,
      )}
    >
      <Icon as={icon} color={color} size={isLarge ? 30 : 20} />
    </View>
  );
}
