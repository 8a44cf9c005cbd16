import * as z from 'zod';
import { idSchema, syncedFields } from './fields';
import { medicationSchema } from './medication';

const doseEntrySchema = z.object({
  medicationId: idSchema,
  medicationNameSnapshot: medicationSchema.shape.name,
  doseTextSnapshot: medicationSchema.shape.doseText,
  taken: z.boolean(),
});

export const medicationDoseSchema = z.object({
  ...syncedFields,
  nightRecordId: idSchema,
  ...doseEntrySchema.shape,
});
