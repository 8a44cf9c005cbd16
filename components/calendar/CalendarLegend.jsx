import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from '@/components/ui/Icon';
import { NIGHT_STATE_STYLES } from '@/components/ui/nightStateStyles';
import { Text } from '@/components/ui/Text';
import { LEGEND_LABELS } from '@/constants/nightLabels';

function LegendItem({ label, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="caption">{label}</Text>
    </View>
  );
}

function StateSwatch({ state }) {
  const { className, icon, color } = NIGHT_STATE_STYLES[state];
  return (
    <View className={twMerge('size-[18px] items-center justify-center rounded-md', className)}>
      {icon && <Icon as={icon} color={color} size={12} />}
    </View>
  );
}

/** Hidden from screen readers, to which each day speaks its own state. */
export function CalendarLegend({ hasMedication }) {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1.5">
      {Object.entries(LEGEND_LABELS).map(([state, label]) => (
        <LegendItem key={state} label={label}>
          <StateSwatch state={state} />
        </LegendItem>
      ))}
      {hasMedication && (
        <LegendItem label="Medication">
          <View className="size-[7px] rounded-full bg-medication" />
        </LegendItem>
      )}
    </View>
  );
}
