import { useState } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Button } from './Button';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { StepHeading } from './StepHeading';

function RadioMark({ isSelected }) {
  return (
    <View
      className={twMerge(
        'size-7 items-center justify-center rounded-full border-2',
        isSelected ? 'border-primary' : 'border-muted-foreground',
      )}
    >
      {isSelected && <View className="size-3.5 rounded-full bg-primary" />}
    </View>
  );
}

/**
 * A decision that cannot be undone: nothing is preselected, and Continue confirms the choice.
 *
 * @param {object} props
 * @param {{ value: unknown, title: string }[]} props.options Each also takes the props of Row.
 * @param {import('react').ReactNode} [props.children] Goes between the options and Continue.
 */
export function ChoiceQuestion({ icon, title, message, options, isBusy, onAnswer, children }) {
  const [selectedIndex, setSelectedIndex] = useState(null);

  return (
    <View className="gap-3">
      <StepHeading icon={icon} title={title} message={message} />
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {options.map(({ value, ...rowProps }, index) => (
            <Row
              key={String(value)}
              role="radio"
              aria-checked={index === selectedIndex}
              trailing={<RadioMark isSelected={index === selectedIndex} />}
              onPress={() => setSelectedIndex(index)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </View>
      {children}
      <Button
        label="Continue"
        disabled={selectedIndex === null}
        isBusy={isBusy}
        onPress={() => onAnswer(options[selectedIndex].value)}
      />
    </View>
  );
}
