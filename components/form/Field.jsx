import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FieldError } from './FieldError';

/** A label and hint above a control, and its error below. */
export function Field({ label, hint, errorMessage, children }) {
  return (
    <View className="gap-2">
      <View>
        <Text variant="subheading">{label}</Text>
        {Boolean(hint) && <Text variant="caption">{hint}</Text>}
      </View>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}
