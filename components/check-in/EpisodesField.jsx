import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field } from '@/components/form/Field';
import { ThemedSlider } from '@/components/form/ThemedSlider';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';
import { MAX_WET_EPISODES } from '@/schemas/nightRecord';

const EPISODE_COUNTS = Array.from({ length: MAX_WET_EPISODES + 1 }, (_, count) => count);
const LABEL = 'How many times?';

export function EpisodesField({ control }) {
  const { field, fieldState } = useController({ control, name: 'wetEpisodes' });

  return (
    <Field label={LABEL} errorMessage={fieldState.error?.message}>
      <View className="-mt-2">
        <ThemedSlider
          maximumValue={MAX_WET_EPISODES}
          step={1}
          value={field.value}
          onValueChange={field.onChange}
        />
        <View role="radiogroup" aria-label={LABEL} className="-mx-3 -mt-1 flex-row justify-between">
          {EPISODE_COUNTS.map((count) => (
            <Pressable
              key={count}
              role="radio"
              aria-label={formatCount(count, 'time')}
              aria-checked={count === field.value}
              onPress={() => field.onChange(count)}
              className={twMerge(
                'min-h-11 w-11 items-center justify-center rounded-[14px] active:opacity-60',
                count === field.value && 'bg-primary-soft',
              )}
            >
              <Text
                variant="label"
                className={count === field.value ? 'text-primary' : 'text-muted-foreground'}
              >
                {count}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Field>
  );
}
