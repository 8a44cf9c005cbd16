import { router } from 'expo-router';
import { useState } from 'react';
import { FaqList } from '@/components/help/FaqList';
import { MedicalDisclaimer } from '@/components/help/MedicalDisclaimer';
import { SupportList } from '@/components/help/SupportList';
import { WarningSignsLink } from '@/components/help/WarningSignsLink';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';

const VIEW_OPTIONS = [
  { value: 'questions', label: 'Questions' },
  { value: 'support', label: 'Support' },
];

export default function HelpScreen() {
  const [view, setView] = useState('questions');

  return (
    <StackScreen title="Help" showsDiaryOwner={false}>
      <SegmentedControl
        label="Kind of help"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      <WarningSignsLink />
      {view === 'questions' ? <FaqList /> : <SupportList />}
      <MedicalDisclaimer />
      <Button label="Sources" variant="plain" onPress={() => router.navigate('/more/sources')} />
    </StackScreen>
  );
}
