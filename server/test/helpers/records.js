import { randomUUID } from 'node:crypto';

const TIMESTAMP = '2027-01-11T07:30:00.000Z';
const PROFILE_ID = '5d1c7a52-8f0e-4c3b-9a41-2b6f0d9e7c13';

function buildRecord(type, fields) {
  return { type, id: randomUUID(), updatedAt: TIMESTAMP, deleted: false, ...fields };
}

export function buildProfile(overrides) {
  return buildRecord('profile', {
    nickname: 'Zoë',
    birthYear: null,
    treatmentStart: '2027-01-01',
    usesAlarm: true,
    completedBy: 'carer',
    reminderTime: '08:00',
    baselineWetNightsPerWeek: null,
    createdAt: TIMESTAMP,
    ...overrides,
  });
}

export function buildNightRecord(overrides) {
  return buildRecord('nightRecord', {
    profileId: PROFILE_ID,
    nightDate: '2027-01-10',
    outcome: 'dry',
    wetEpisodes: 0,
    wetPatchSize: null,
    wokeToToilet: false,
    alarmTriggered: null,
    wokeToAlarm: null,
    fluidsMl: null,
    lastDrinkTime: null,
    mood: null,
    note: '',
    createdAt: TIMESTAMP,
    ...overrides,
  });
}

export function buildNightRecords(recordCount, overrides) {
  return Array.from({ length: recordCount }, () => buildNightRecord(overrides));
}

export function buildMedication(overrides) {
  return buildRecord('medication', {
    profileId: PROFILE_ID,
    name: 'Desmopressin',
    doseText: '120 µg',
    timeOfDay: 'bedtime',
    startDate: '2027-01-01',
    endDate: null,
    externalRef: null,
    ...overrides,
  });
}

export function buildMedicationDose(overrides) {
  return buildRecord('medicationDose', {
    nightRecordId: randomUUID(),
    medicationId: randomUUID(),
    medicationNameSnapshot: 'Desmopressin',
    doseTextSnapshot: '120 µg',
    taken: true,
    ...overrides,
  });
}

export function buildAchievement(overrides) {
  return buildRecord('achievement', {
    profileId: PROFILE_ID,
    code: 'checkins-1',
    unlockedAt: TIMESTAMP,
    ...overrides,
  });
}
