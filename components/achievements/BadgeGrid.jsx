import { useWindowDimensions, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { BadgeTile } from './BadgeTile';

const MIN_FULL_GRID_WIDTH = 360;

/** @param {{ columnCount: number }} props Falls to 2 on a narrow phone or with large text. */
export function BadgeGrid({ title, badges, columnCount, onPressBadge }) {
  const { width, fontScale } = useWindowDimensions();
  const shownColumnCount = width / fontScale < MIN_FULL_GRID_WIDTH ? 2 : columnCount;

  return (
    <Section title={title}>
      <View className="-m-1 flex-row flex-wrap">
        {badges.map((badge) => (
          <View
            key={badge.code}
            className="p-1"
            style={{ width: `${Math.floor(1000 / shownColumnCount) / 10}%` }}
          >
            <BadgeTile badge={badge} onPress={() => onPressBadge(badge)} />
          </View>
        ))}
      </View>
    </Section>
  );
}
