import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAdapters } from '@/context/AdaptersContext';

export function AboutSection() {
  const { appInfo } = useAdapters();

  return (
    <Section title="Morrow">
      <RowGroup>
        <Row
          icon={ShieldCheck}
          tone="dry"
          title="Privacy"
          caption="What is kept, and where"
          onPress={() => router.navigate('/more/privacy')}
        />
        <Row
          icon={Info}
          tone="wet"
          title="About"
          caption={`Version ${appInfo.version}`}
          onPress={() => router.navigate('/more/about')}
        />
      </RowGroup>
    </Section>
  );
}
