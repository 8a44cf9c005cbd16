import * as Accordion from '@rn-primitives/accordion';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';

function AccordionPanel({ title, children }) {
  const { isExpanded } = Accordion.useItemContext();

  return (
    <>
      <Accordion.Header role="heading">
        <Accordion.Trigger className="min-h-14 flex-row items-center gap-3 py-3 active:opacity-60">
          <Text variant="label" className="flex-1">
            {title}
          </Text>
          <Icon as={isExpanded ? ChevronUp : ChevronDown} />
        </Accordion.Trigger>
      </Accordion.Header>
      <Accordion.Content aria-label={title} aria-hidden={!isExpanded}>
        {children}
      </Accordion.Content>
    </>
  );
}

/**
 * Several entries can be open at once, so opening one never moves it by closing another above it.
 *
 * @param {{ entries: { id: string, title: string, content: import('react').ReactNode }[] }} props
 */
export function AccordionCard({ entries }) {
  return (
    <Accordion.Root type="multiple">
      <RowGroup>
        {entries.map(({ id, title, content }) => (
          <Accordion.Item key={id} value={id}>
            <AccordionPanel title={title}>{content}</AccordionPanel>
          </Accordion.Item>
        ))}
      </RowGroup>
    </Accordion.Root>
  );
}
