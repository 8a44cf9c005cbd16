import { Text } from '@/components/ui/Text';

export function MedicalDisclaimer() {
  return (
    <Text variant="caption" className="px-4 pt-2 text-center">
      Morrow does not replace medical advice. If you are worried or unsure, ask your doctor or
      nurse.
    </Text>
  );
}
