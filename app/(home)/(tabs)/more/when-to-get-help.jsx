import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { BulletPoint } from '@/components/help/BulletPoint';
import { MedicalDisclaimer } from '@/components/help/MedicalDisclaimer';
import { Card } from '@/components/ui/Card';
import { IconChip } from '@/components/ui/IconChip';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { WARNING_SIGN_GROUPS } from '@/constants/help/warningSigns';

const URGENCY_ICONS = {
  emergency: { icon: Siren, tone: 'destructive' },
  sameDay: { icon: Stethoscope, tone: 'accent' },
  appointment: { icon: CalendarClock, tone: 'primary' },
};

export default function WhenToGetHelpScreen() {
  return (
    <StackScreen title="When to get help" showsDiaryOwner={false}>
      {WARNING_SIGN_GROUPS.map(({ urgency, title, action, signs }) => (
        <Card key={urgency} className="gap-2">
          <View className="flex-row items-center gap-3 pb-1">
            <IconChip {...URGENCY_ICONS[urgency]} />
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
          </View>
          <Text variant="subheading">{action}</Text>
          {signs.map((sign) => (
            <BulletPoint key={sign} text={sign} />
          ))}
        </Card>
      ))}
      <MedicalDisclaimer />
    </StackScreen>
  );
}
