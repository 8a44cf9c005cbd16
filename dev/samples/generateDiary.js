import { listPlainDates, shiftPlainDate } from '@/lib/dates/plainDates';
import { buildDoseChecklist } from '@/lib/medications/doses';
import { v5 as createNameBasedUuid } from 'uuid';

const NOTES = [
  'Late football practice and a big drink afterwards.',
  'Stayed at a friend’s house.',
  'Has a cold and slept very deeply.',
  'Got up alone and changed the sheets.',
];

/** A Park–Miller generator, so that a sample is the same on every run. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** @param {number} progress 0 on the first night to 1 on the last; nights get drier with it. */
function generateAnswers({ progress, usesAlarm, random }) {
  const pickRandom = (values) => values[Math.floor(random() * values.length)];
  const isWet = random() > 0.15 + 0.75 * progress;
  const isEarly = random() > progress;
  return {
    outcome: isWet ? 'wet' : 'dry',
    wetEpisodes: isWet ? pickRandom(isEarly ? [1, 2, 2, 3] : [1]) : 0,
    wetPatchSize: isWet ? pickRandom(isEarly ? ['medium', 'large'] : ['small', 'medium']) : null,
    wokeToToilet: random() < 0.4 * progress,
    alarmTriggered: usesAlarm ? isWet : null,
    wokeToAlarm: usesAlarm && isWet ? !isEarly : null,
    fluidsMl: pickRandom([null, 100, 150, 200, 300]),
    lastDrinkTime: pickRandom([null, '18:00', '18:30', '19:00']),
    mood: pickRandom(isWet ? [2, 3, 4] : [3, 4, 5]),
    note: random() < 0.08 ? pickRandom(NOTES) : '',
  };
}

/**
 * A diary for `seedDiary` whose treatment spans `nightCount` nights up to `lastNightDate`.
 *
 * @param {object} options
 * @param {object} [options.profile] Overrides of the profile's fields.
 * @param {number} [options.unrecordedRate] The share of nights left unrecorded, 0 to 1.
 * @param {number} [options.medicatedNightCount] How many of the latest nights have a medication.
 */
export function generateDiary({
  nightCount,
  lastNightDate,
  profile: profileOverrides,
  unrecordedRate = 0,
  medicatedNightCount = nightCount,
  seed = 20270111,
}) {
  const random = createRandom(seed);
  const profile = {
    nickname: 'Sam',
    birthYear: null,
    treatmentStart: shiftPlainDate(lastNightDate, 1 - nightCount),
    usesAlarm: true,
    completedBy: 'self',
    baselineWetNightsPerWeek: 6,
    ...profileOverrides,
  };
  const medication = {
    id: createNameBasedUuid(profile.nickname, createNameBasedUuid.URL),
    name: 'Desmopressin',
    doseText: '120 micrograms',
    timeOfDay: 'bedtime',
    startDate: shiftPlainDate(lastNightDate, 1 - medicatedNightCount),
    endDate: null,
    externalRef: null,
  };
  const medications = medicatedNightCount > 0 ? [medication] : [];
  const nightRecords = listPlainDates({ from: profile.treatmentStart, to: lastNightDate })
    .map((nightDate, index) => ({
      nightDate,
      ...generateAnswers({ progress: index / nightCount, usesAlarm: profile.usesAlarm, random }),
      doses: buildDoseChecklist({
        nightDate,
        medications,
        savedDoses: [],
        takenMedicationIds: random() < 0.9 ? [medication.id] : [],
      }),
    }))
    .filter(() => random() >= unrecordedRate);
  return { profile, medications, nightRecords };
}
