import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { FREE_SPACE_ADVICE } from '@/constants/messages';
import { useDeleteMedication } from '@/hooks/useMedications';
import { MedicationMenu } from './MedicationMenu';
import { MedicationRow } from './MedicationRow';
import { MedicineNotice } from './MedicineNotice';

/** `children` go between the medication's details and its safety notice. */
export function MedicationCard({ medication, status, children }) {
  const [openDialog, setOpenDialog] = useState(null);
  const deletion = useDeleteMedication();
  const { id, name, doseText } = medication;
  const closeDialog = () => setOpenDialog(null);

  return (
    <Card>
      <MedicationRow
        medication={medication}
        isStopped={status === 'stopped'}
        trailing={
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${name} ${doseText}`.trim()}
            color="mutedForeground"
            className="-mx-2"
            onPress={() => setOpenDialog('menu')}
          />
        }
      />
      {deletion.isError && (
        <Notice tone="error" message={`That could not be deleted. ${FREE_SPACE_ADVICE}`} />
      )}
      {children}
      {status !== 'stopped' && <MedicineNotice name={name} />}
      {openDialog === 'menu' && (
        <MedicationMenu
          medication={medication}
          status={status}
          onDelete={() => setOpenDialog('delete')}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="It is removed from this list and from new check-ins. Past check-ins and reports still show it. This cannot be undone."
          confirmLabel="Delete medication"
          isDestructive
          onConfirm={() => deletion.submit(id)}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}
