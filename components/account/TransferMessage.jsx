import { ActivityIndicator, View } from 'react-native';
import { StateMessage } from '@/components/ui/StateMessage';
import { useThemeColors } from '@/hooks/useThemeColors';

/** Work in progress whose total is unknown. */
export function TransferMessage({ title, message }) {
  const colors = useThemeColors();

  return (
    <StateMessage
      illustration={
        <View className="size-16 items-center justify-center rounded-3xl bg-primary-soft">
          <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
        </View>
      }
      title={title}
      message={message}
    />
  );
}
