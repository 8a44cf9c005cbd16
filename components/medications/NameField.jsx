import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { useMedicationSuggestions } from '@/hooks/useMedicationSuggestions';
import { MedicineNotice } from './MedicineNotice';

const MAX_SUGGESTION_COUNT = 4;

function Suggestions({ query, onSelect }) {
  const { data = [], isError } = useMedicationSuggestions(query);
  if (isError) return <Text variant="caption">Suggestions unavailable</Text>;

  const suggestions = data.filter(({ name }) => name !== query).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {suggestions.map(({ name, genericName }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={`Use ${name}`}
          onPress={() => onSelect(name)}
          className="min-h-11 max-w-full justify-center rounded-2xl bg-primary-soft px-3 py-1 active:opacity-70"
        >
          <Text variant="label" className="text-primary">
            {name}
          </Text>
          {name !== genericName && <Text variant="caption">{genericName}</Text>}
        </Pressable>
      ))}
    </View>
  );
}

/** Free text, with suggestions while it differs from the saved or chosen name. */
export function NameField({ form: { control, setValue } }) {
  const name = useWatch({ control, name: 'name' });
  const [acceptedName, setAcceptedName] = useState(name);
  const query = name.trim();

  function selectName(selectedName) {
    setAcceptedName(selectedName);
    setValue('name', selectedName, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="The medicine or its brand."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {query !== '' && query !== acceptedName && (
        <Suggestions query={query} onSelect={selectName} />
      )}
      <MedicineNotice name={name} />
    </View>
  );
}
