import { LIMITS } from '@repo/contracts';

export const CURRENT_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  ...CURRENT_PASSWORD_INPUT_PROPS,
  autoComplete: 'new-password',
  label: 'New password',
  hint: `At least ${LIMITS.minPasswordLength} characters.`,
} as const;

export const CODE_INPUT_PROPS = {
  label: '6-digit code',
  autoFocus: true,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  textContentType: 'oneTimeCode',
} as const;
