import * as z from 'zod';
import { createIntegerInputSchema } from './fields';
import { profileSchema } from './profile';

/**
 * @param {object} limits
 * @param {string} limits.todayDate
 * @param {{ nightDate: string, label: string }} [limits.firstNight] The earliest recorded night.
 */
export function createProfileFormSchema({ todayDate, firstNight }) {
  const currentYear = Number(todayDate.slice(0, 4));
  const { birthYear, treatmentStart } = profileSchema.shape;

  return z.object({
    ...profileSchema.pick({
      nickname: true,
      completedBy: true,
      usesAlarm: true,
      baselineWetNightsPerWeek: true,
    }).shape,
    birthYear: createIntegerInputSchema(
      birthYear.unwrap().max(currentYear),
      `Enter a year from 1900 to ${currentYear}`,
    ),
    treatmentStart: treatmentStart
      .refine((date) => date <= todayDate, 'Choose today or an earlier date')
      .refine(
        (date) => !firstNight || date <= firstNight.nightDate,
        `The night of ${firstNight?.label} is recorded, so treatment cannot start after it`,
      ),
  });
}
