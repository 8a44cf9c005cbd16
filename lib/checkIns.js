import { buildDoseChecklist } from './medications/doses';

/**
 * The state of a check-in before it is saved: the answer fields of a NightRecord, with `outcome`
 * possibly `null`, and the ticked medications.
 *
 * @typedef {ReturnType<typeof getInitialAnswers>} CheckInAnswers
 */

const EMPTY_ANSWERS = {
  outcome: null,
  wetEpisodes: 0,
  wetPatchSize: null,
  wokeToToilet: false,
  alarmTriggered: null,
  wokeToAlarm: null,
  fluidsMl: null,
  lastDrinkTime: null,
  mood: null,
  note: '',
};

/** @param {import('@/db/checkIns').CheckInSource} source */
export function getInitialAnswers({ nightRecord, draft }) {
  if (!nightRecord) return { ...EMPTY_ANSWERS, takenMedicationIds: [], ...draft };

  return {
    ...Object.fromEntries(Object.keys(EMPTY_ANSWERS).map((name) => [name, nightRecord[name]])),
    takenMedicationIds: nightRecord.doses
      .filter((dose) => dose.taken)
      .map((dose) => dose.medicationId),
  };
}

/** @param {import('@/db/checkIns').CheckInSource} source */
export function listDoseEntries({ nightDate, nightRecord, medications }, takenMedicationIds) {
  return buildDoseChecklist({
    nightDate,
    medications,
    savedDoses: nightRecord?.doses ?? [],
    takenMedicationIds,
  });
}

/** The argument of `saveCheckIn`, without the answers that `outcome` or `alarmTriggered` rule out. */
export function buildCheckIn(source, { takenMedicationIds, ...answers }) {
  return {
    ...answers,
    ...(answers.outcome === 'dry' && { wetEpisodes: 0, wetPatchSize: null }),
    ...(!answers.alarmTriggered && { wokeToAlarm: null }),
    profileId: source.profileId,
    nightDate: source.nightDate,
    doses: listDoseEntries(source, takenMedicationIds),
  };
}

/** The argument of `saveNightDraft`. */
export function buildNightDraft({ profileId, nightDate }, answers) {
  const { fluidsMl, lastDrinkTime, note, wokeToToilet, takenMedicationIds } = answers;
  const draft = { fluidsMl, lastDrinkTime, note, wokeToToilet, takenMedicationIds };
  return { profileId, nightDate, draft };
}
