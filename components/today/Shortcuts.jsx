import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pill from 'lucide-react-native/icons/pill';
import { View } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { openMoreScreen } from '@/components/ui/moreShortcuts';
import { Text } from '@/components/ui/Text';

const SHORTCUTS = [
  { label: 'Medications', icon: Pill, href: '/more/medications' },
  { label: 'Export', icon: FileText, href: '/more/export' },
  { label: 'Help', icon: LifeBuoy, href: '/more/help' },
];

export function Shortcuts() {
  return (
    <View className="flex-row flex-wrap gap-2">
      {SHORTCUTS.map(({ label, icon, href }) => (
        <PressableCard
          key={href}
          onPress={() => openMoreScreen(href, 'today')}
          className="min-h-12 grow flex-row items-center justify-center gap-2 rounded-2xl px-3 py-2"
        >
          <Icon as={icon} color="primary" size={18} />
          <Text variant="label" className="text-[15px]">
            {label}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}
