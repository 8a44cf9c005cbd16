import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/context/AdaptersContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { joinCaption } from '@/lib/text';
import { ExternalRow } from './ExternalRow';

/** Opens `url` in the in-app browser. */
export function WebLinkRow({ icon, tone, title, caption, url }) {
  const { links } = useAdapters();
  const isOnline = useIsOnline();

  return (
    <ExternalRow
      role="link"
      icon={icon}
      tone={isOnline ? tone : 'muted'}
      title={title}
      caption={joinCaption([!isOnline && 'Needs internet', caption])}
      trailing={<Icon as={isOnline ? ExternalLink : WifiOff} />}
      disabled={!isOnline}
      onOpen={() => links.openWebPage(url)}
      errorMessage={`The browser could not be opened. Try again, or visit ${url} on another device.`}
    />
  );
}
