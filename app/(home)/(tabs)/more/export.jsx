import { ExportForm } from '@/components/export/ExportForm';
import { useActiveProfile } from '@/context/ProfilesContext';

export default function ExportScreen() {
  // The key resets the dates and switches when the diary changes.
  return <ExportForm key={useActiveProfile().id} />;
}
