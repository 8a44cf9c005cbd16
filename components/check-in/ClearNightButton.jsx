import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

export function ClearNightButton({ onConfirm }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Clear this night"
        icon={Eraser}
        variant="plainDestructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear this night?"
          message="Everything entered for it is removed, and it shows as not recorded. Badges stay."
          confirmLabel="Clear night"
          isDestructive
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
