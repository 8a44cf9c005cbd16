import BellRing from 'lucide-react-native/icons/bell-ring';
import Droplets from 'lucide-react-native/icons/droplets';
import Toilet from 'lucide-react-native/icons/toilet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { PATCH_SIZE_LABELS } from '@/constants/nightLabels';
import { formatCount, joinCaption } from '@/lib/text';

/** @param {import('@/lib/figures/progressSigns').ProgressSigns} signs */
function listRows({ wokeToToilet, wokeToAlarm, wetPatchSize }) {
  return [
    wokeToToilet.yesCount > 0 && {
      icon: Toilet,
      title: 'Woke to use the toilet',
      caption: `${wokeToToilet.yesCount} of ${formatCount(wokeToToilet.answeredCount, 'night')}`,
    },
    wokeToAlarm.answeredCount > 0 && {
      icon: BellRing,
      tone: 'accent',
      title: 'Woke to the alarm',
      caption: `${wokeToAlarm.yesCount} of ${wokeToAlarm.answeredCount} answered`,
    },
    wetPatchSize.answeredCount > 0 && {
      icon: Droplets,
      tone: 'wet',
      title: 'Wet patch',
      caption: joinCaption(
        Object.entries(PATCH_SIZE_LABELS).map(
          ([size, label]) => `${wetPatchSize[size]} ${label.toLowerCase()}`,
        ),
      ),
    },
  ].filter(Boolean);
}

export function ProgressSigns({ signs }) {
  const rows = listRows(signs);
  if (rows.length === 0) return null;

  return (
    <Section title="Signs of progress">
      <RowGroup>
        {rows.map((row) => (
          <Row key={row.title} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
