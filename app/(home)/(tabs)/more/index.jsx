import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Pill from 'lucide-react-native/icons/pill';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TabScreen } from '@/components/ui/TabScreen';

const SECTIONS = {
  Treatment: [
    {
      href: '/more/medications',
      icon: Pill,
      tone: 'medication',
      title: 'Medications',
      caption: 'What is taken, and how often',
    },
    {
      href: '/more/export',
      icon: FileText,
      tone: 'wet',
      title: 'Export',
      caption: 'A report for the doctor or nurse',
    },
    {
      href: '/more/help',
      icon: LifeBuoy,
      tone: 'dry',
      title: 'Help',
      caption: 'Questions, answers and support',
    },
  ],
  'This phone': [
    {
      href: '/more/diaries',
      icon: Users,
      tone: 'accent',
      title: 'Diaries',
      caption: 'Add a person or switch diary',
    },
    {
      href: '/more/settings',
      icon: Settings,
      tone: 'primary',
      title: 'Settings',
      caption: 'Profile, reminder, backup and privacy',
    },
  ],
};

export default function MoreScreen() {
  return (
    <TabScreen title="More">
      {Object.entries(SECTIONS).map(([title, links]) => (
        <Section key={title} title={title}>
          <RowGroup>
            {links.map(({ href, ...rowProps }) => (
              <Row key={href} onPress={() => router.navigate(href)} {...rowProps} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </TabScreen>
  );
}
