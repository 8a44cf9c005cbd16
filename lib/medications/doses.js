export function isMedicationActive({ startDate, endDate }, nightDate) {
  return startDate <= nightDate && (endDate === null || nightDate <= endDate);
}

/**
 * @typedef {object} DoseEntry
 * @property {string} medicationId
 * @property {string} medicationNameSnapshot
 * @property {string} doseTextSnapshot
 * @property {boolean} taken
 */

/**
 * The medication checklist of a night: its saved doses, whose snapshots never change, followed by
 * each other medication that is active on `nightDate`.
 *
 * @returns {DoseEntry[]}
 */
export function buildDoseChecklist({ nightDate, medications, savedDoses, takenMedicationIds }) {
  const savedEntries = savedDoses.map(
    ({ medicationId, medicationNameSnapshot, doseTextSnapshot }) => ({
      medicationId,
      medicationNameSnapshot,
      doseTextSnapshot,
    }),
  );
  const newEntries = medications
    .filter((medication) => isMedicationActive(medication, nightDate))
    .filter(({ id }) => !savedDoses.some((dose) => dose.medicationId === id))
    .map(({ id, name, doseText }) => ({
      medicationId: id,
      medicationNameSnapshot: name,
      doseTextSnapshot: doseText,
    }));
  return [...savedEntries, ...newEntries].map((entry) => ({
    ...entry,
    taken: takenMedicationIds.includes(entry.medicationId),
  }));
}
