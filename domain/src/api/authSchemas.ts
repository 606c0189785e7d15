import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
/** RFC 5321. */
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  // The HTML pattern admits no list or display name, but it does admit a domain without a dot.
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./, 'expected a full domain name'));

/** Keeps the digits of text such as "123 456", "123-456" or full-width "１２３４５６". */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

export const requestCodeBodySchema = z.object({ email: emailSchema });

export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .transform(normalizeSignInCode)
    .pipe(z.string().length(SIGN_IN_CODE_LENGTH, `expected ${SIGN_IN_CODE_LENGTH} digits`)),
});

export const refreshTokenBodySchema = z.object({ refreshToken: z.string() });

export const authTokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  uid: z.string(),
});

export type AuthTokens = z.infer<typeof authTokensSchema>;
