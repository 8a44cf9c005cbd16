import { MedicalDisclaimer } from '@/components/help/MedicalDisclaimer';
import { WebLinkRow } from '@/components/help/WebLinkRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { LINKED_SOURCES, UNLINKED_SOURCES } from '@/constants/help/sources';

export default function SourcesScreen() {
  return (
    <StackScreen title="Sources" showsDiaryOwner={false}>
      <Text variant="secondary" className="px-1">
        The answers in Help are in Morrow’s own words, and draw on these sources.
      </Text>
      <RowGroup>
        {LINKED_SOURCES.map((source) => (
          <WebLinkRow key={source.title} {...source} />
        ))}
      </RowGroup>
      <Section title="More sources">
        <RowGroup>
          {UNLINKED_SOURCES.map((source) => (
            <Row key={source.title} {...source} />
          ))}
        </RowGroup>
      </Section>
      <MedicalDisclaimer />
    </StackScreen>
  );
}
