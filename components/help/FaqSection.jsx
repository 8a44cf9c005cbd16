import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AccordionCard } from './AccordionCard';
import { BulletPoint } from './BulletPoint';

const BULLET_PREFIX = '• ';

function Answer({ body }) {
  return (
    <View className="gap-2 pb-4">
      {body
        .split('\n')
        .map((paragraph) =>
          paragraph.startsWith(BULLET_PREFIX) ? (
            <BulletPoint key={paragraph} text={paragraph.slice(BULLET_PREFIX.length)} />
          ) : (
            <Text key={paragraph}>{paragraph}</Text>
          ),
        )}
    </View>
  );
}

/** @param {{ title: string, items: import('@/constants/help/helpItem').HelpItem[] }} props */
export function FaqSection({ title, items }) {
  const entries = items.map((item) => ({ ...item, content: <Answer body={item.body} /> }));

  return (
    <Section title={title}>
      <AccordionCard entries={entries} />
    </Section>
  );
}
