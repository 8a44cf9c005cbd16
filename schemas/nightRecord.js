import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  plainDateSchema,
  syncedFields,
  timeSchema,
  timestampSchema,
} from './fields';

export const MAX_WET_EPISODES = 5;
export const MAX_FLUIDS_ML = 3000;
export const MAX_NOTE_LENGTH = 500;

/** What a check-in answers. `null` means "not answered", never "no". */
export const nightAnswerFields = {
  outcome: z.enum(['dry', 'wet']),
  wetEpisodes: z.int().min(0).max(MAX_WET_EPISODES),
  wetPatchSize: z.enum(['small', 'medium', 'large']).nullable(),
  wokeToToilet: z.boolean(),
  alarmTriggered: z.boolean().nullable(),
  wokeToAlarm: z.boolean().nullable(),
  fluidsMl: z.int().min(0).max(MAX_FLUIDS_ML).nullable(),
  lastDrinkTime: timeSchema.nullable(),
  mood: z.int().min(1).max(5).nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH),
};

export const nightRecordSchema = z
  .object({
    ...syncedFields,
    profileId: idSchema,
    nightDate: plainDateSchema,
    ...nightAnswerFields,
    createdAt: timestampSchema,
  })
  .refine(({ outcome, wetEpisodes }) => (outcome === 'wet') === wetEpisodes > 0, {
    path: ['wetEpisodes'],
    message: 'wetEpisodes must be 0 when outcome is dry and at least 1 when it is wet',
  });
