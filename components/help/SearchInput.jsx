import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Input } from '@/components/form/Input';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

export function SearchInput({ label, value, onChange }) {
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="px-12"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon as={Search} />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="mutedForeground"
          className="absolute right-1"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
