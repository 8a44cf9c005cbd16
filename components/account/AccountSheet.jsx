import { Sheet } from '@/components/ui/Sheet';

/** The frame of every sign-in step. An account holds all diaries, so none is named. */
export function AccountSheet(props) {
  return <Sheet title="Backup" showsDiaryOwner={false} {...props} />;
}
