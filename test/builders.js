import { shiftPlainDate } from '@/lib/dates/plainDates';

export const EN_GB = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  firstWeekday: 1,
  uses24HourClock: true,
};
export const EN_US = {
  languageTag: 'en-US',
  regionCode: 'US',
  firstWeekday: 0,
  uses24HourClock: false,
};

/** The fields of the profile form. */
export function buildProfileFields(overrides) {
  return {
    nickname: 'Sam',
    birthYear: null,
    treatmentStart: '2027-01-01',
    usesAlarm: false,
    completedBy: 'self',
    baselineWetNightsPerWeek: null,
    ...overrides,
  };
}

/** The fields of the medication form. */
export function buildMedicationFields(overrides) {
  return {
    name: 'Desmopressin',
    doseText: '120 mcg',
    timeOfDay: 'bedtime',
    startDate: '2027-01-01',
    endDate: null,
    externalRef: null,
    ...overrides,
  };
}

/** A night with its answers and `doses`, without ids or timestamps. */
export function buildNightRecord({ outcome = 'dry', ...overrides } = {}) {
  return {
    nightDate: '2027-01-10',
    outcome,
    wetEpisodes: outcome === 'wet' ? 1 : 0,
    wetPatchSize: null,
    wokeToToilet: false,
    alarmTriggered: null,
    wokeToAlarm: null,
    fluidsMl: null,
    lastDrinkTime: null,
    mood: null,
    note: '',
    doses: [],
    ...overrides,
  };
}

/** @param {string} pattern One character a night from `firstDate`: D dry, W wet, - unrecorded. */
export function buildNightRecords(firstDate, pattern) {
  return [...pattern].flatMap((symbol, index) =>
    symbol === '-'
      ? []
      : buildNightRecord({
          nightDate: shiftPlainDate(firstDate, index),
          outcome: symbol === 'D' ? 'dry' : 'wet',
        }),
  );
}

/** The dose of a medication that has an `id`. */
export function buildDose({ id, name, doseText }, taken = true) {
  return { medicationId: id, medicationNameSnapshot: name, doseTextSnapshot: doseText, taken };
}
