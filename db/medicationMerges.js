import { findDuplicateMedications, joinPeriods } from '@/lib/medications/medicationPeriods';
import { listMedicationDoses, transferDoses } from './doseTransfers';
import { deleteRecords, saveRecords } from './localEdits';
import { listMedications } from './medications';
import { replaceDraftMedicationId } from './nightDrafts';

/**
 * Joins the entries that two phones, or a phone and a file, each made for one prescription; left
 * apart, they would read as a double dose. An entry in `preferredIds` survives, or else the lowest
 * id, so that two phones that merge at once agree.
 */
export async function mergeDuplicateMedications(connection, { profileId, preferredIds = [] }, now) {
  const duplicates = findDuplicateMedications(await listMedications(connection, profileId));
  if (!duplicates) return;

  const [kept, removed] = preferredIds.includes(duplicates[1].id)
    ? duplicates.reverse()
    : duplicates;
  await saveRecords(connection, 'medication', [{ ...kept, ...joinPeriods(kept, removed) }], now);
  await deleteRecords(connection, 'medication', [removed], now);
  await transferDoses(connection, await listMedicationDoses(connection, removed.id), kept.id, now);
  await replaceDraftMedicationId(connection, { oldId: removed.id, newId: kept.id });
  await mergeDuplicateMedications(connection, { profileId, preferredIds }, now);
}
