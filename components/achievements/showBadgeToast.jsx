import { showToast } from '@/components/ui/ToastHost';
import { BadgeArt } from './BadgeArt';

/** Several unlocks share one toast. */
export function showBadgeToast(definitions) {
  showToast({
    title: definitions.map(({ title }) => title).join(', '),
    message:
      definitions.length === 1
        ? 'You earned a new badge.'
        : `You earned ${definitions.length} new badges.`,
    illustration: <BadgeArt code={definitions[0].code} size={46} />,
  });
}
