import { Button } from './Button';
import { Dialog } from './Dialog';

/** Either button calls `onClose`; the confirming one then calls `onConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel} variant="plain" onPress={onClose} />
    </Dialog>
  );
}
