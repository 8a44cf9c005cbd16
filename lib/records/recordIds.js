import { v5 as createNameBasedUuid } from 'uuid';

// These ids are derived from their parents so that two phones give one night or dose the same id.

export function getNightRecordId(profileId, nightDate) {
  return createNameBasedUuid(nightDate, profileId);
}

export function getDoseId(nightRecordId, medicationId) {
  return createNameBasedUuid(medicationId, nightRecordId);
}
