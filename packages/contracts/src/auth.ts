import * as v from 'valibot';
import type { Endpoint } from './endpoint';
import { emailSchema, emptyResponseSchema, nameSchema, timeZoneSchema, tokenSchema } from './fields';
import { LIMITS } from './limits';
import { userSchema } from './users';

export const APP_URL_SCHEME = 'meetingadmin';

export const passwordSchema = v.pipe(
  v.string('Enter your password.'),
  v.maxLength(LIMITS.maxPasswordLength, `Use at most ${LIMITS.maxPasswordLength} characters.`),
);

export const newPasswordSchema = v.pipe(
  passwordSchema,
  v.minLength(LIMITS.minPasswordLength, `Use at least ${LIMITS.minPasswordLength} characters.`),
);

export const verificationCodeSchema = v.pipe(
  v.string('Enter the 6-digit code.'),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.regex(/^\d{6}$/, 'Enter the 6-digit code.'),
);

const verificationPurposeSchema = v.picklist(['sign_in', 'password_reset']);
export type VerificationPurpose = v.InferOutput<typeof verificationPurposeSchema>;

export const sessionTokensSchema = v.object({ accessToken: v.string(), refreshToken: v.string() });
export type SessionTokens = v.InferOutput<typeof sessionTokensSchema>;

const verificationResultSchema = v.variant('status', [
  v.object({ status: v.literal('signed_in'), ...sessionTokensSchema.entries }),
  v.object({ status: v.picklist(['profile_required', 'password_required']), verificationToken: v.string() }),
]);
export type VerificationResult = v.InferOutput<typeof verificationResultSchema>;

export const authEndpoints = {
  signInWithPassword: {
    method: 'POST',
    path: '/auth/password-sign-in',
    summary: 'Sign in with an email address and a password',
    isPublic: true,
    body: v.object({ email: emailSchema, password: v.pipe(passwordSchema, v.nonEmpty('Enter your password.')) }),
    response: sessionTokensSchema,
  },
  requestVerification: {
    method: 'POST',
    path: '/auth/verifications',
    summary: 'Email a magic link and a 6-digit code',
    isPublic: true,
    body: v.object({ email: emailSchema, purpose: v.optional(verificationPurposeSchema, 'sign_in') }),
    response: emptyResponseSchema,
    successStatus: 202,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Verify an email address with its code',
    isPublic: true,
    body: v.object({ email: emailSchema, code: verificationCodeSchema }),
    response: verificationResultSchema,
  },
  verifyLink: {
    method: 'POST',
    path: '/auth/verify-link',
    summary: 'Verify an email address with the token of its magic link',
    isPublic: true,
    body: v.object({ token: tokenSchema }),
    response: verificationResultSchema,
  },
  signUp: {
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create the account of a verified email address',
    isPublic: true,
    body: v.object({
      verificationToken: tokenSchema,
      displayName: nameSchema,
      timeZone: timeZoneSchema,
      password: v.optional(
        v.pipe(
          passwordSchema,
          v.check(
            (password) => password === '' || v.is(newPasswordSchema, password),
            `Use at least ${LIMITS.minPasswordLength} characters.`,
          ),
        ),
        '',
      ),
    }),
    response: sessionTokensSchema,
    successStatus: 201,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password for a verified email address and end its other sessions',
    isPublic: true,
    body: v.object({ verificationToken: tokenSchema, password: newPasswordSchema }),
    response: sessionTokensSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    isPublic: true,
    body: v.object({ refreshToken: tokenSchema }),
    response: sessionTokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the current session',
    response: emptyResponseSchema,
  },
  getCurrentUser: { method: 'GET', path: '/me', summary: 'Get the signed-in user', response: userSchema },
} as const satisfies Record<string, Endpoint>;
