import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function WarningSignsLink() {
  return (
    <PressableCard
      className="flex-row items-center bg-accent-soft"
      onPress={() => router.navigate('/more/when-to-get-help')}
    >
      <Icon as={Stethoscope} color="accentText" size={24} />
      <View className="flex-1">
        <Text variant="subheading" className="text-accent-text">
          When to get help
        </Text>
        <Text variant="caption" className="text-accent-text">
          Signs that need a doctor, and how soon
        </Text>
      </View>
      <Icon as={ChevronRight} color="accentText" />
    </PressableCard>
  );
}
