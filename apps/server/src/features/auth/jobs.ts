import { sendVerificationEmailJob } from './request-verification';

export const AUTH_JOBS = [sendVerificationEmailJob];
