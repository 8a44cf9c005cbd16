/** Every function takes `nightRecords` sorted by `nightDate`, each with its `doses`. */
import { intersectRanges, sliceNightRecords } from '@/lib/dates/nightRanges';
import { countNights } from '@/lib/dates/plainDates';
import { computePercent } from '@/lib/figures/rates';
import { formatCount } from '@/lib/text';

/**
 * @typedef {object} Adherence
 * @property {number} nightCount Recorded nights on which the medication was active.
 * @property {number} takenCount Those of them on which it was taken.
 * @property {number} unansweredCount Those of them without a dose row.
 * @property {number | null} percent `null` when `nightCount` is 0.
 */

function getActiveRange({ startDate, endDate }, range) {
  return intersectRanges(range, { from: startDate, to: endDate ?? range.to });
}

function isActiveInRange(medication, range) {
  return countNights(getActiveRange(medication, range)) > 0;
}

/** Each recorded night on which `medication` was active, with its dose if it has one. */
function listActiveNights(nightRecords, medication, range) {
  const isOwnDose = (dose) => dose.medicationId === medication.id;
  return sliceNightRecords(nightRecords, getActiveRange(medication, range)).map(
    ({ nightDate, doses }) => ({ nightDate, dose: doses.find(isOwnDose) }),
  );
}

/** @returns {Adherence} */
function countDoses(nights) {
  const takenCount = nights.filter(({ dose }) => dose?.taken).length;
  return {
    nightCount: nights.length,
    takenCount,
    unansweredCount: nights.filter(({ dose }) => !dose).length,
    percent: computePercent(takenCount, nights.length),
  };
}

/**
 * One entry for each of `medications` that was active on some night of `range`, in their order.
 *
 * @returns {(Adherence & { medication: object })[]}
 */
export function listAdherence(nightRecords, medications, range) {
  return medications
    .filter((medication) => isActiveInRange(medication, range))
    .map((medication) => ({
      medication,
      ...countDoses(listActiveNights(nightRecords, medication, range)),
    }));
}

/**
 * Splits nights by their dose text, under the latest name. A night without a dose goes by
 * `medication` as it is now.
 */
function buildSnapshotRows(nights, medication) {
  const nightsByDoseText = new Map();
  for (const night of nights) {
    const doseText = night.dose?.doseTextSnapshot ?? medication.doseText;
    if (!nightsByDoseText.has(doseText)) nightsByDoseText.set(doseText, []);
    nightsByDoseText.get(doseText).push(night);
  }
  return [...nightsByDoseText].map(([doseText, groupNights]) => ({
    medication,
    name: groupNights.at(-1).dose?.medicationNameSnapshot ?? medication.name,
    doseText,
    from: groupNights[0].nightDate,
    to: groupNights.at(-1).nightDate,
    ...countDoses(groupNights),
  }));
}

function buildMedicationRows(nightRecords, medication, range) {
  const nights = listActiveNights(nightRecords, medication, range);
  if (nights.length > 0) return buildSnapshotRows(nights, medication);
  const { name, doseText } = medication;
  return [{ medication, name, doseText, ...getActiveRange(medication, range), ...countDoses([]) }];
}

/** A deleted medication has lost its dates, so the nights that hold its doses are its nights. */
function buildDeletedMedicationRows(nightRecords, medications, range) {
  const existingIds = new Set(medications.map(({ id }) => id));
  const nightsByMedicationId = new Map();
  for (const { nightDate, doses } of sliceNightRecords(nightRecords, range)) {
    for (const dose of doses.filter(({ medicationId }) => !existingIds.has(medicationId))) {
      if (!nightsByMedicationId.has(dose.medicationId)) {
        nightsByMedicationId.set(dose.medicationId, []);
      }
      nightsByMedicationId.get(dose.medicationId).push({ nightDate, dose });
    }
  }
  return [...nightsByMedicationId.values()].flatMap((nights) => buildSnapshotRows(nights, null));
}

/**
 * The report's rows, earliest first: one for each medication and dose text, deleted medications
 * included (their `medication` is `null`). `from` and `to` are the row's first and last recorded
 * night or, when it has none, the medication's dates within `range`.
 *
 * @returns {(Adherence & {
 *   medication: object | null, name: string, doseText: string, from: string, to: string,
 * })[]}
 */
export function listAdherenceByDoseText(nightRecords, medications, range) {
  return [
    ...medications
      .filter((medication) => isActiveInRange(medication, range))
      .flatMap((medication) => buildMedicationRows(nightRecords, medication, range)),
    ...buildDeletedMedicationRows(nightRecords, medications, range),
  ].sort((first, second) => Date.parse(first.from) - Date.parse(second.from));
}

/** Says that some counted nights have no dose row, as when a medication was added later. */
export function describeUnansweredNights(unansweredCount) {
  return `Includes ${formatCount(unansweredCount, 'night')} recorded before it was on the checklist.`;
}
