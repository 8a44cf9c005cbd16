import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

/**
 * @param {object} props
 * @param {{ value: unknown, label: string }[]} props.options
 * @param {boolean} [props.isOptional] Pressing the selected option then changes `value` to `null`.
 */
export function SegmentedControl({ label, options, value, onChange, isOptional = false }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl bg-muted p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected && isOptional ? null : option.value)}
            className={twMerge(
              'min-h-11 grow items-center justify-center rounded-[14px] px-2 py-1 active:opacity-70',
              isSelected && 'bg-primary',
            )}
          >
            <Text
              variant="label"
              className={twMerge(
                'text-center text-[15px]',
                isSelected ? 'text-primary-foreground' : 'text-muted-foreground',
              )}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
