const EPOCH_DATE = '1970-01-01';
const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';
const DELETED_NAME = 'Deleted';

/** For each record type, a schema-valid neutral value of every field but the ids and `nightDate`. */
const NEUTRAL_FIELDS = {
  profile: {
    nickname: DELETED_NAME,
    birthYear: null,
    treatmentStart: EPOCH_DATE,
    usesAlarm: false,
    completedBy: 'self',
    reminderTime: null,
    baselineWetNightsPerWeek: null,
    createdAt: EPOCH_TIMESTAMP,
  },
  nightRecord: {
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
    createdAt: EPOCH_TIMESTAMP,
  },
  medication: {
    name: DELETED_NAME,
    doseText: '',
    timeOfDay: 'bedtime',
    startDate: EPOCH_DATE,
    endDate: null,
    externalRef: null,
  },
  medicationDose: { medicationNameSnapshot: DELETED_NAME, doseTextSnapshot: '', taken: false },
  achievement: { code: 'deleted', unlockedAt: EPOCH_TIMESTAMP },
};

/** A deleted record stays so that its deletion can sync, but keeps none of the diary's content. */
export function toTombstone(recordType, record) {
  return { ...record, ...NEUTRAL_FIELDS[recordType], deleted: true };
}
