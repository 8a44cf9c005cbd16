import { achievementSchema } from './achievement';
import { medicationSchema } from './medication';
import { medicationDoseSchema } from './medicationDose';
import { nightRecordSchema } from './nightRecord';
import { profileSchema } from './profile';

/** @typedef {keyof typeof RECORD_SCHEMAS} RecordType */

/** The synced record types, parents first. `syncState` is local, so no schema has it. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  medication: medicationSchema,
  nightRecord: nightRecordSchema,
  medicationDose: medicationDoseSchema,
  achievement: achievementSchema,
};
