import * as z from 'zod';
import { createTextSchema, idSchema, syncedFields, timestampSchema } from './fields';

export const achievementSchema = z.object({
  ...syncedFields,
  profileId: idSchema,
  code: createTextSchema(40).min(1),
  unlockedAt: timestampSchema,
});
