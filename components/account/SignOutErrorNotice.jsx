import { Notice } from '@/components/ui/Notice';

export function SignOutErrorNotice() {
  return <Notice tone="error" message="Signing out did not work. Please try again." />;
}
