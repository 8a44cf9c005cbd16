import { Sheet } from '@/components/ui/Sheet';

/** The frame of every restore step. A file holds all diaries, so none is named. */
export function RestoreSheet(props) {
  return <Sheet title="Restore" showsDiaryOwner={false} {...props} />;
}
