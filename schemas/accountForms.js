import * as z from 'zod';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address, like name@example.com';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    // The default pattern refuses valid addresses, such as those with an internationalised suffix.
    .pipe(
      z
        .email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE })
        .regex(/@.+\./, EMAIL_MESSAGE)
        .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
    ),
});

export const codeFormSchema = z.object({
  // A pasted code can bring spaces, or the sentence around it.
  code: z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(6, 'Enter the 6 digits from the email'),
});

export const deletionFormSchema = z.object({
  confirmation: z
    .string()
    .refine((text) => text.trim().toUpperCase() === 'DELETE', 'Type DELETE to confirm'),
});
