import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { Text } from './Text';

const TOAST_GAP = 12;

/**
 * Confirms something that is done. A native sheet covers it, so show it as the sheet closes.
 *
 * @param {{ title: string, message?: string, illustration?: import('react').ReactNode }} toast
 */
export function showToast({ title, message, illustration }) {
  Toast.show({ type: 'morrow', text1: title, text2: message, props: { illustration } });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

function renderToast({ text1: title, text2: message, props }) {
  return (
    <View className="w-full px-4">
      <View className="min-h-14 flex-row items-center gap-3 rounded-3xl bg-toast px-4 py-3">
        {props.illustration}
        <View className="flex-1">
          <Text variant="subheading" className="text-toast-foreground">
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="caption" className="text-toast-foreground">
              {message}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={{ morrow: renderToast }}
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + TOAST_GAP}
      animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
    />
  );
}
