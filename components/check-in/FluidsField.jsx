import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, View } from 'react-native';
import { ThemedSlider } from '@/components/form/ThemedSlider';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_FLUIDS_ML } from '@/schemas/nightRecord';

const STEP_ML = 50;

const describeAmount = (fluidsMl) => (fluidsMl === null ? 'Amount not noted' : `${fluidsMl} ml`);

/** `null`, "not noted", is distinct from 0 ml. */
export function FluidsField({ control }) {
  const { field } = useController({ control, name: 'fluidsMl' });
  const amountMl = field.value ?? 0;

  function changeAmount(fluidsMl) {
    field.onChange(fluidsMl);
    AccessibilityInfo.announceForAccessibility(describeAmount(fluidsMl));
  }

  return (
    <View className="pb-3 pt-1">
      <View className="min-h-11 flex-row items-center justify-between">
        <Text variant="label" className="shrink">
          {describeAmount(field.value)}
        </Text>
        {field.value !== null && (
          <Button
            label="Clear"
            aria-label="Clear amount"
            variant="plain"
            className="-mr-4"
            onPress={() => changeAmount(null)}
          />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label={`${STEP_ML} ml less`}
          className="bg-muted"
          disabled={field.value === 0}
          onPress={() => changeAmount(Math.max(0, amountMl - STEP_ML))}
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
          onPress={() => changeAmount(Math.min(MAX_FLUIDS_ML, amountMl + STEP_ML))}
        />
      </View>
    </View>
  );
}
