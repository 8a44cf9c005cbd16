import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiaryOwnerLabel } from './DiaryOwnerLabel';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

/** The first screen of a tab, under a large title. `action` sits beside the title. */
export function TabScreen({ title, action, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollContent>
        <View className="flex-row flex-wrap items-end justify-between gap-x-3 px-1 pt-7">
          <View className="shrink">
            <DiaryOwnerLabel />
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </View>
          {action}
        </View>
        {children}
      </ScrollContent>
    </View>
  );
}
