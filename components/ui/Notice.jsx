import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useHasLargeText';

const TONES = {
  info: { className: 'bg-primary-soft', color: 'primary', icon: Info },
  warning: { className: 'bg-accent-soft', color: 'accentText', icon: Info },
  error: { className: 'bg-destructive-soft', color: 'destructive', icon: CircleAlert },
};

/**
 * An inline message. Errors use it instead of a toast, which a native sheet would cover.
 *
 * @param {{ message: string, tone?: keyof typeof TONES }} props `children` follow the message.
 */
export function Notice({ message, tone = 'info', children }) {
  const colors = useThemeColors();
  const hasLargeText = useHasLargeText();
  const { className, color, icon } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View className={twMerge('gap-2 rounded-2xl p-3', className)}>
      <View className="flex-row gap-2">
        {!hasLargeText && <Icon as={icon} color={color} size={18} />}
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          className="flex-1"
          style={{ color: colors[color] }}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
