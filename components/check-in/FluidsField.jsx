import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { ThemedSlider } from '@/components/form/ThemedSlider';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_FLUIDS_ML } from '@/schemas/nightRecord';

const STEP_ML = 50;

/** `null`, "not noted", is distinct from 0 ml. */
export function FluidsField({ control }) {
  const { field } = useController({ control, name: 'fluidsMl' });
  const amountMl = field.value ?? 0;

  return (
    <View className="pb-3 pt-1">
      <View className="min-h-11 flex-row items-center justify-between">
        <Text variant="label" aria-live="polite" className="shrink">
          {field.value === null ? 'Amount not noted' : `${field.value} ml`}
        </Text>
        {field.value !== null && (
          <Button
            label="Clear"
            aria-label="Clear amount"
            variant="plain"
            className="-mr-4"
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label={`${STEP_ML} ml less`}
          className="bg-muted"
          disabled={field.value === 0}
          onPress={() => field.onChange(Math.max(0, amountMl - STEP_ML))}
        />
        <ThemedSlider
          maximumValue={MAX_FLUIDS_ML}
          step={STEP_ML}
          value={amountMl}
          onValueChange={field.onChange}
        />
        <IconButton
          icon={Plus}
          label={`${STEP_ML} ml more`}
          className="bg-muted"
          disabled={amountMl === MAX_FLUIDS_ML}
          onPress={() => field.onChange(Math.min(MAX_FLUIDS_ML, amountMl + STEP_ML))}
        />
      </View>
    </View>
  );
}
