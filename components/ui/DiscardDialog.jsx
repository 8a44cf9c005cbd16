import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ onConfirm, onClose }) {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
