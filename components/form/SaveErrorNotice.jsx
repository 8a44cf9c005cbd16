import { Notice } from '@/components/ui/Notice';

export function SaveErrorNotice() {
  return (
    <Notice
      tone="error"
      message="That could not be saved. What you entered is still here. Check that the phone has free space, then try again."
    />
  );
}
