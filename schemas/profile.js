import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import {
  createTextSchema,
  plainDateSchema,
  syncedFields,
  timeSchema,
  timestampSchema,
} from './fields';

const MAX_NICKNAME_LENGTH = 20;
const MAX_NICKNAME_CODE_POINTS = 200;

export const DEFAULT_REMINDER_TIME = '08:00';

// A composite emoji is one character to the user, so the visible limit counts grapheme clusters.
const nicknameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a nickname')
  .refine(
    (nickname) => countGraphemes(nickname) <= MAX_NICKNAME_LENGTH,
    `Use ${MAX_NICKNAME_LENGTH} characters or fewer`,
  )
  .pipe(createTextSchema(MAX_NICKNAME_CODE_POINTS));

export const profileSchema = z.object({
  ...syncedFields,
  nickname: nicknameSchema,
  birthYear: z.int().min(1900).max(2100).nullable(),
  treatmentStart: plainDateSchema,
  usesAlarm: z.boolean(),
  completedBy: z.enum(['self', 'carer']),
  reminderTime: timeSchema.nullable(),
  baselineWetNightsPerWeek: z.int().min(0).max(7).nullable(),
  createdAt: timestampSchema,
});
