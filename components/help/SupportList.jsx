import BookOpen from 'lucide-react-native/icons/book-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SUPPORT_REGIONS } from '@/constants/help/supportRegions';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocale } from '@/context/LocaleContext';
import { AccordionCard } from './AccordionCard';
import { ExternalRow } from './ExternalRow';
import { WebLinkRow } from './WebLinkRow';

function HelplineRow({ title, phoneNumber }) {
  const { links } = useAdapters();

  return (
    <ExternalRow
      icon={Phone}
      tone="dry"
      title={title}
      caption={phoneNumber}
      onOpen={() => links.dialNumber(phoneNumber)}
      errorMessage={`The call could not be started. Dial ${phoneNumber} on a phone.`}
    />
  );
}

function renderWebLinks(items, icon, tone) {
  return items.map(({ id, title, body, url }) => (
    <WebLinkRow key={id} icon={icon} tone={tone} title={title} caption={body} url={url} />
  ));
}

/** An array, not a component, so that RowGroup can draw a rule between the rows. */
function renderRegionRows({ specialists, helpline, guides }) {
  return [
    ...renderWebLinks(specialists, HeartHandshake, 'medication'),
    helpline && <HelplineRow key="helpline" {...helpline} />,
    ...renderWebLinks(guides, BookOpen, 'wet'),
  ];
}

export function SupportList() {
  const { regionCode } = useLocale();
  const localRegion = SUPPORT_REGIONS.find(({ code }) => code === regionCode);
  const otherEntries = SUPPORT_REGIONS.filter((region) => region !== localRegion).map((region) => ({
    id: region.code,
    title: region.name,
    content: <View className="pb-1">{renderRegionRows(region)}</View>,
  }));

  return (
    <>
      {localRegion && (
        <Section title={localRegion.name}>
          <RowGroup>{renderRegionRows(localRegion)}</RowGroup>
        </Section>
      )}
      <Section title={localRegion ? 'Other countries' : 'Choose a country'}>
        <AccordionCard entries={otherEntries} />
      </Section>
    </>
  );
}
