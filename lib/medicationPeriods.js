import { getEarlierDate, getLaterDate, shiftPlainDate } from './plainDates';

/**
 * The nights from a medication's first saved dose to its last. They can lie outside its dates.
 *
 * @typedef {{ medicationId: string, name: string, from: string, to: string }} DoseRange
 *
 * @typedef {object} MedicationPeriod
 * @property {string} name
 * @property {string | null} timeOfDay `null` if unknown.
 * @property {string} startDate
 * @property {string | null} endDate
 */

/** @returns {'upcoming' | 'active' | 'stopped'} */
export function getMedicationStatus({ startDate, endDate }, tonightDate) {
  if (startDate > tonightDate) return 'upcoming';
  return endDate !== null && endDate < tonightDate ? 'stopped' : 'active';
}

/**
 * The nights on which a new dose can start, or `null` if there is none. A night with a saved dose
 * keeps it, so a new entry that covered that night would list the medicine twice.
 *
 * @param {DoseRange} [doseRange]
 * @returns {{ min: string, max: string | null } | null}
 */
export function getDoseChangeLimits({ startDate, endDate }, doseRange) {
  const min = doseRange ? getLaterDate(startDate, shiftPlainDate(doseRange.to, 1)) : startDate;
  return endDate !== null && min > endDate ? null : { min, max: endDate };
}

export function clampDate(date, { min, max }) {
  return getLaterDate(min, getEarlierDate(date, max ?? date));
}

/** Whether a night would list the same medicine twice. Morning and bedtime entries can coexist. */
function isOverlapping(period, medication) {
  return (
    period.name.toLowerCase() === medication.name.toLowerCase() &&
    (period.timeOfDay === null || period.timeOfDay === medication.timeOfDay) &&
    (period.endDate === null || medication.startDate <= period.endDate) &&
    (medication.endDate === null || period.startDate <= medication.endDate)
  );
}

/**
 * The period, of another medication or of its saved doses, that `fields` would overlap. An overlap
 * that the saved `medication` already has is ignored, so that it stays editable.
 *
 * @param {MedicationPeriod} fields
 * @param {import('@/db/medications').MedicationSource} source
 * @returns {MedicationPeriod | undefined}
 */
export function findOverlappingPeriod(fields, { medication, medications, doseRanges }) {
  const otherMedications = medications.filter(({ id }) => id !== medication?.id);
  const dosePeriods = doseRanges
    .filter(({ medicationId }) => medicationId !== medication?.id)
    .map(({ medicationId, name, from, to }) => ({
      name,
      // A deleted medication has lost its time of day.
      timeOfDay: medications.find(({ id }) => id === medicationId)?.timeOfDay ?? null,
      startDate: from,
      endDate: to,
    }));
  return [...otherMedications, ...dosePeriods]
    .filter((period) => !medication || !isOverlapping(period, medication))
    .find((period) => isOverlapping(period, fields));
}
