import { getEarlierDate, getLaterDate } from '@/lib/dates/plainDates';

/** @returns {'upcoming' | 'active' | 'stopped'} */
export function getMedicationStatus({ startDate, endDate }, tonightDate) {
  if (startDate > tonightDate) return 'upcoming';
  return endDate !== null && endDate < tonightDate ? 'stopped' : 'active';
}

export function clampDate(date, { min, max }) {
  return getLaterDate(min, getEarlierDate(date, max ?? date));
}

/** Whether a night would list the same medicine twice. Morning and bedtime entries can coexist. */
function isOverlapping(first, second) {
  return (
    first.name.toLowerCase() === second.name.toLowerCase() &&
    first.timeOfDay === second.timeOfDay &&
    (first.endDate === null || second.startDate <= first.endDate) &&
    (second.endDate === null || first.startDate <= second.endDate)
  );
}

/**
 * The other medication that `fields` would overlap. An overlap that the saved `medication` already
 * has is ignored, so that it stays editable.
 *
 * @param {import('@/db/medications').MedicationSource} source
 */
export function findOverlappingMedication(fields, { medication, medications }) {
  return medications
    .filter(
      (other) => !medication || (other.id !== medication.id && !isOverlapping(other, medication)),
    )
    .find((other) => isOverlapping(other, fields));
}

const normalizeDoseText = (doseText) => doseText.toLowerCase().replace(/\s/g, '');

/** Two overlapping entries with the same dose, the lower id first, or `undefined`. */
export function findDuplicateMedications(medications) {
  return medications
    .flatMap((first) => medications.map((second) => [first, second]))
    .find(
      ([first, second]) =>
        first.id < second.id &&
        isOverlapping(first, second) &&
        normalizeDoseText(first.doseText) === normalizeDoseText(second.doseText),
    );
}

/** The dates that cover both medications. */
export function joinPeriods(first, second) {
  return {
    startDate: getEarlierDate(first.startDate, second.startDate),
    endDate: first.endDate && second.endDate && getLaterDate(first.endDate, second.endDate),
  };
}
