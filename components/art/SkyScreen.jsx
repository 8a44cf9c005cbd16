import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sky } from './Sky';

/** A scrolling screen whose `header` stands in the sky and whose first card overlaps the hills. */
export function SkyScreen({ header, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      {/* Keeps scrolled content from passing under the status bar. */}
      <View className="bg-sky-top" style={{ height: insets.top }} />
      <ScrollContent>
        <View className="-mx-4 -mb-[58px] px-5 pb-[124px] pt-6">
          <Sky />
          {header}
        </View>
        {children}
      </ScrollContent>
    </View>
  );
}
