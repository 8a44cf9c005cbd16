import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { FieldError } from '@/components/form/FieldError';
import { Icon } from '@/components/ui/Icon';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { OUTCOME_LABELS } from '@/constants/nightLabels';

const OUTCOME_STYLES = {
  dry: {
    selectedClassName: 'border-dry-text bg-dry-soft',
    textClassName: 'text-dry-text',
    color: 'dryText',
  },
  wet: {
    selectedClassName: 'border-wet-text bg-wet-soft',
    textClassName: 'text-wet-text',
    color: 'wetText',
  },
};

/** @param {{ isOptional: boolean }} props Pressing the selected outcome then clears it. */
export function OutcomeField({ control, isOptional }) {
  const { field, fieldState } = useController({ control, name: 'outcome' });

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="Outcome" className="flex-row gap-3">
        {Object.entries(OUTCOME_STYLES).map(
          ([outcome, { selectedClassName, textClassName, color }]) => {
            const isSelected = field.value === outcome;
            return (
              <Pressable
                key={outcome}
                role="radio"
                aria-label={OUTCOME_LABELS[outcome]}
                aria-checked={isSelected}
                onPress={() => field.onChange(isSelected && isOptional ? null : outcome)}
                className={twMerge(
                  'min-h-[76px] flex-1 flex-row items-center justify-center gap-2 rounded-3xl border-2 border-card bg-card active:opacity-70',
                  isSelected && selectedClassName,
                )}
              >
                <Icon as={NIGHT_STATE_STYLES[outcome].icon} color={color} size={28} />
                <Text variant="heading" maxFontSizeMultiplier={1.6} className={textClassName}>
                  {OUTCOME_LABELS[outcome]}
                </Text>
              </Pressable>
            );
          },
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
