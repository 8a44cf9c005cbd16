import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

/** The whole row is the checkbox. Takes the props of Row. */
export function CheckboxRow({ value, onChange, ...rowProps }) {
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={twMerge(
            'size-[30px] items-center justify-center rounded-[10px] border-2',
            value ? 'border-primary bg-primary' : 'border-muted-foreground',
          )}
        >
          {value && <Icon as={Check} color="primaryForeground" strokeWidth={3} size={18} />}
        </View>
      }
      {...rowProps}
    />
  );
}
