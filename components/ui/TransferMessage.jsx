import { ActivityIndicator, View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';
import { StateMessage } from './StateMessage';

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
