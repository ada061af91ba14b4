import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ipRestriction } from 'hono/ip-restriction';
import type { Context } from '../src/context';
import { createApp } from '../src/create-app';
import type { App } from '../src/http/app';
import type { DevDependencies } from './dev-dependencies';
import { createInboxApp } from './inbox';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Wraps the real app with CORS for the browser preview, and with `/dev` routes that only this computer can reach. */
export function createDevApp(context: Context, { mailer }: DevDependencies): App {
  const app = createApp(context);
  const devApp: App = new Hono();
  devApp.use(cors({ origin: (origin) => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null) }));
  devApp.use('/dev/*', ipRestriction(getConnInfo, { allowList: ['127.0.0.1', '::1', '::ffff:127.0.0.1'] }));
  devApp.route('/dev/inbox', createInboxApp(mailer));
  devApp.all('*', (http) => app.fetch(http.req.raw, http.env));
  return devApp;
}
