import { useState } from 'react';
import { FieldError } from '@/components/form/FieldError';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAdapters } from '@/context/AdaptersContext';

const MESSAGE = 'Reminders off — enable in system settings';

export function PermissionDeniedNotice() {
  const { links } = useAdapters();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  useAnnouncement(MESSAGE);

  return (
    <Notice tone="warning" message={MESSAGE}>
      <Button
        label="Open system settings"
        variant="plain"
        className="bg-card"
        onPress={() => links.openSystemSettings().catch(() => setHasOpenFailed(true))}
      />
      {hasOpenFailed && (
        <FieldError message="They could not be opened from here. In your phone’s settings, find Morrow and allow notifications." />
      )}
    </Notice>
  );
}
