import * as z from 'zod';
import { countCodePoints } from '@/lib/text';

export const idSchema = z.uuid();
export const plainDateSchema = z.iso.date().refine((date) => date >= '1900-01-01');
export const timeSchema = z.iso.time({ precision: -1 });
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const syncedFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

/** Text with LF line ends, no surrounding whitespace and at most `maxLength` code points. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer`);
}

/** Parses a text input into an integer that satisfies `integerSchema`, or `null` if it is blank. */
export function createIntegerInputSchema(integerSchema, message) {
  return z
    .string()
    .trim()
    .refine(
      (text) =>
        text === '' || (/^\d+$/.test(text) && integerSchema.safeParse(Number(text)).success),
      message,
    )
    .transform((text) => (text === '' ? null : Number(text)));
}
