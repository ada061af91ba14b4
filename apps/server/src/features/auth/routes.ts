import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { registerPage } from '../../pages/register-page';
import { sendPage } from '../../pages/send-page';
import { getCurrentUser } from './get-current-user';
import { renderMagicLinkPage } from './magic-link-page';
import { resetPassword, signInWithPassword } from './passwords';
import { MAGIC_LINK_PATH, requestVerification } from './request-verification';
import { refreshSession, signOut } from './sessions';
import { signUp } from './sign-up';
import { verifyCode, verifyLink } from './verify-email';

export function registerAuthRoutes(app: App): void {
  registerRoute(app, endpoints.signInWithPassword, (context, { body }) => signInWithPassword(context, body));
  registerRoute(app, endpoints.requestVerification, (context, { body }) => requestVerification(context, body));
  registerRoute(app, endpoints.verifyCode, (context, { body }) => verifyCode(context, body));
  registerRoute(app, endpoints.verifyLink, (context, { body }) => verifyLink(context, body.token));
  registerRoute(app, endpoints.signUp, (context, { body }) => signUp(context, body));
  registerRoute(app, endpoints.resetPassword, (context, { body }) => resetPassword(context, body));
  registerRoute(app, endpoints.refreshSession, (context, { body }) => refreshSession(context, body.refreshToken));
  registerRoute(app, endpoints.signOut, signOut);
  registerRoute(app, endpoints.getCurrentUser, getCurrentUser);
  registerPage(app, 'GET', MAGIC_LINK_PATH, (_context, http) =>
    sendPage(http, renderMagicLinkPage(http.req.query('token') ?? '')),
  );
}
