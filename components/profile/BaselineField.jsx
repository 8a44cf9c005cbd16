import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Field } from '@/components/form/Field';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/text';

const LABEL = 'Wet nights a week before treatment';
// Eight targets of 44 pt do not fit in one row.
const VALUE_ROWS = [[0, 1, 2, 3], [4, 5, 6, 7], [null]];

function BaselineOption({ value, isSelected, onSelect }) {
  const text = value === null ? 'Not sure' : String(value);

  return (
    <Pressable
      role="radio"
      aria-label={value === null ? text : formatCount(value, 'wet night')}
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      className={twMerge(
        'min-h-11 flex-1 items-center justify-center rounded-[14px] active:opacity-70',
        isSelected ? 'bg-primary' : 'bg-muted',
      )}
    >
      <Text
        variant="label"
        className={isSelected ? 'text-primary-foreground' : 'text-muted-foreground'}
      >
        {text}
      </Text>
    </Pressable>
  );
}

export function BaselineField({ control }) {
  const { field } = useController({ control, name: 'baselineWetNightsPerWeek' });

  return (
    <Card>
      <Field label={LABEL} hint="Optional. The report compares recent nights with this.">
        <View role="radiogroup" aria-label={LABEL} className="gap-1.5">
          {VALUE_ROWS.map((values) => (
            <View key={values[0]} className="flex-row gap-1.5">
              {values.map((value) => (
                <BaselineOption
                  key={value}
                  value={value}
                  isSelected={value === field.value}
                  onSelect={field.onChange}
                />
              ))}
            </View>
          ))}
        </View>
      </Field>
    </Card>
  );
}
