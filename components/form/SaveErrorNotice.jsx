import { Notice } from '@/components/ui/Notice';
import { FREE_SPACE_ADVICE } from '@/constants/messages';

export function SaveErrorNotice() {
  return (
    <Notice
      tone="error"
      message={`That could not be saved. What you entered is still here. ${FREE_SPACE_ADVICE}`}
    />
  );
}
