import * as z from 'zod';
import { idSchema } from './fields';
import { nightAnswerFields } from './nightRecord';

/** @param {{ canSaveDraft: boolean }} options A draft is a check-in without an outcome. */
export function createCheckInFormSchema({ canSaveDraft }) {
  return z
    .object({
      ...nightAnswerFields,
      outcome: nightAnswerFields.outcome.nullable(),
      takenMedicationIds: z.array(idSchema),
    })
    .refine(({ outcome }) => outcome !== null || canSaveDraft, {
      path: ['outcome'],
      message: 'Choose dry or wet',
    })
    .refine(({ outcome, wetEpisodes }) => outcome !== 'wet' || wetEpisodes > 0, {
      path: ['wetEpisodes'],
      message: 'Enter at least one episode',
    });
}
