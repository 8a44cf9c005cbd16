import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { Platform } from 'react-native';
import { TopicCard } from '@/components/settings/TopicCard';
import { StackScreen } from '@/components/ui/StackScreen';

const TOPICS = [
  {
    icon: Smartphone,
    tone: 'dry',
    title: 'Your diary is kept on this phone',
    paragraphs: [
      'Morrow has no adverts and no analytics. It sends your diary nowhere unless you sign in or share a file.',
    ],
  },
  {
    icon: Cloud,
    tone: 'primary',
    title: 'If you sign in for backup',
    paragraphs: [
      'Your email address and every diary on this phone are stored on the backup server.',
      'The backup is not end-to-end encrypted, so whoever runs the server could read it.',
    ],
  },
  {
    icon: RefreshCw,
    tone: 'wet',
    title: 'Your phone’s own backup',
    paragraphs: [
      Platform.OS === 'ios'
        ? 'Morrow asks your iPhone to leave the diary out of iCloud backups, but cannot promise that a backup never includes it.'
        : 'Morrow asks Android to leave the diary out of Google backups.',
      'Before you change phones, sign in or save a backup file.',
    ],
  },
  {
    icon: FileText,
    tone: 'medication',
    title: 'Reports and backup files',
    paragraphs: [
      'You choose where they go. They have no password, so anyone who has the file can read it. A report can leave out the nickname and notes.',
    ],
  },
  {
    icon: Bell,
    tone: 'accent',
    title: 'Reminders',
    paragraphs: ['They are made on this phone and never show a name or what the diary is for.'],
  },
  {
    icon: Trash,
    tone: 'destructive',
    title: 'Deleting',
    paragraphs: [
      'Delete all data, in Settings, erases every diary from this phone and from your backup account.',
      'It cannot reach your other phones, files that you have shared, or safety copies that the server’s operator has kept.',
    ],
  },
];

export default function PrivacyScreen() {
  return (
    <StackScreen title="Privacy" showsDiaryOwner={false}>
      {TOPICS.map((topic) => (
        <TopicCard key={topic.title} {...topic} />
      ))}
    </StackScreen>
  );
}
