import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sky } from '@/components/art/Sky';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';

const BOTTOM_PADDING = 24;

/** Opaque, and silent on what the app is for: the app switcher shows it. */
export function LockBackdrop({ children }) {
  const insets = useSafeAreaInsets();

  return (
    <ThemeScope className="absolute inset-0 bg-sky-top">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow-[2] justify-end" style={{ paddingTop: insets.top }}>
          <View className="aspect-[390/310] w-full">
            <Sky />
            <Text variant="title" maxFontSizeMultiplier={1.4} className="pt-6 text-center text-3xl">
              Morrow
            </Text>
          </View>
        </View>
        <View
          className="-mt-px min-h-72 grow justify-end bg-hill-near px-4"
          style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
        >
          {children}
        </View>
      </ScrollView>
    </ThemeScope>
  );
}
