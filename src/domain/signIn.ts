import { z } from 'zod';

export const LOGIN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, INVALID_EMAIL_MESSAGE),
});

/**
 * Returns the code after the field's text changed from `previousCode` to `text`.
 * Digits added to a complete code start a new one, and so does a pasted code.
 */
export const editLoginCode = (previousCode: string, text: string): string => {
  const digits = text.replace(/\D/g, '');
  const isNewCode =
    digits.length > LOGIN_CODE_LENGTH && digits.startsWith(previousCode);
  const code = isNewCode ? digits.slice(previousCode.length) : digits;
  return code.slice(0, LOGIN_CODE_LENGTH);
};
