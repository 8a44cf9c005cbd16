import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { Row } from '@/components/ui/Row';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View className={twMerge('w-[52px] rounded-full p-1', isOn ? 'bg-primary' : 'bg-switch-track')}>
      <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
        <View className="size-6 rounded-full bg-switch-thumb" />
      </Animated.View>
    </View>
  );
}

/** The whole row is the switch. Takes the props of Row. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack isOn={value} />}
      {...rowProps}
    />
  );
}

export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value ?? false} onChange={field.onChange} {...rowProps} />;
}
