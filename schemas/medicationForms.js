/** `formatDay` turns a plain date into the text of an error message. */
import * as z from 'zod';
import { findOverlappingMedication } from '@/lib/medications/medicationPeriods';
import { plainDateSchema } from './fields';
import { medicationSchema } from './medication';

const END_BEFORE_START_MESSAGE = 'The end date cannot be before the start date';

function describeOverlap({ name, startDate, endDate }, formatDay) {
  return endDate === null
    ? `${name} is already listed from ${formatDay(startDate)}. Stop that entry or change its dose, so that no night has it twice.`
    : `${name} is already in the diary from ${formatDay(startDate)} to ${formatDay(endDate)}. Choose other dates, so that no night has it twice.`;
}

/** @param {import('@/db/medications').MedicationSource} source */
export function createMedicationFormSchema(source, formatDay) {
  return medicationSchema
    .pick({ name: true, doseText: true, timeOfDay: true, startDate: true, endDate: true })
    .superRefine((fields, context) => {
      const addError = (name, message) =>
        context.addIssue({ code: 'custom', path: [name], message });
      const other = findOverlappingMedication(fields, source);
      if (fields.endDate !== null && fields.endDate < fields.startDate) {
        addError('endDate', END_BEFORE_START_MESSAGE);
      } else if (other) {
        const fieldName = fields.startDate < other.startDate ? 'endDate' : 'startDate';
        addError(fieldName, describeOverlap(other, formatDay));
      }
    });
}

export function createDoseChangeFormSchema({ doseText, startDate, endDate }, formatDay) {
  return z.object({
    doseText: medicationSchema.shape.doseText
      .min(1, 'Enter the new dose')
      .refine((text) => text !== doseText, 'That is the same as the current dose'),
    fromDate: plainDateSchema
      .refine((date) => date >= startDate, {
        error: () =>
          `This medication starts on ${formatDay(startDate)}. Choose that night or a later one.`,
      })
      .refine((date) => endDate === null || date <= endDate, {
        error: () =>
          `This medication ends on ${formatDay(endDate)}. Choose that night or an earlier one.`,
      }),
  });
}

/** Stopping only shortens a medication's dates, so it cannot make two entries overlap. */
export function createStopFormSchema({ startDate, endDate }, formatDay) {
  return z.object({
    endDate: plainDateSchema
      .refine((date) => date >= startDate, END_BEFORE_START_MESSAGE)
      .refine((date) => endDate === null || date <= endDate, {
        error: () => `This medication already ends on ${formatDay(endDate)}`,
      }),
  });
}
