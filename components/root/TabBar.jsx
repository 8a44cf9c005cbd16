import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Platform, Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TAB_BAR_HEIGHT } from '@/constants/layout';

export const TABS = {
  index: { label: 'Today', icon: Sunrise },
  calendar: { label: 'Calendar', icon: CalendarDays },
  stats: { label: 'Stats', icon: ChartColumn },
  achievements: { label: 'Achievements', icon: Award },
  more: { label: 'More', icon: LayoutGrid },
};

// VoiceOver has no trait for the `tab` role and would read a tab as plain text.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the default bar, it sizes each tab by its label, so "Achievements" fits at 320 pt. */
export function TabBar({ state, navigation, insets }) {
  function selectTab(route, isSelected) {
    // A nested stack listens for this event to return to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name];
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            className="min-w-14 grow items-center justify-center gap-0.5 active:opacity-60"
            style={{ height: TAB_BAR_HEIGHT }}
          >
            <Icon as={icon} color={isSelected ? 'primary' : 'mutedForeground'} size={24} />
            <Text
              variant="label"
              maxFontSizeMultiplier={1.15}
              className={twMerge('text-xs', isSelected ? 'text-primary' : 'text-muted-foreground')}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
