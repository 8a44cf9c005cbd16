import Cake from 'lucide-react-native/icons/cake';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '@/components/form/FieldError';
import { Input } from '@/components/form/Input';
import { Row } from '@/components/ui/Row';

export function BirthYearField({ control }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'birthYear' });

  return (
    <View className={error ? 'pb-3' : ''}>
      <Row
        icon={Cake}
        tone="medication"
        title="Birth year"
        caption="Optional"
        trailing={
          <Input
            ref={ref}
            aria-label="Birth year"
            placeholder="Year"
            inputMode="numeric"
            maxFontSizeMultiplier={1.6}
            value={value}
            onChangeText={onChange}
            isInvalid={Boolean(error)}
            className="min-h-11 w-24 px-3 py-1"
          />
        }
      />
      <FieldError message={error?.message} />
    </View>
  );
}
