import * as z from 'zod';
import { createTextSchema, idSchema, plainDateSchema, syncedFields } from './fields';

export const medicationSchema = z.object({
  ...syncedFields,
  profileId: idSchema,
  name: createTextSchema(60).min(1, 'Enter the name of the medication'),
  doseText: createTextSchema(40),
  timeOfDay: z.enum(['morning', 'evening', 'bedtime']),
  startDate: plainDateSchema,
  endDate: plainDateSchema.nullable(),
  externalRef: createTextSchema(100).nullable(),
});
