import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { PREVIEW_PORT } from './addresses';

const root = 'apps/preview/dist';
const app = new Hono().use(serveStatic({ root }), serveStatic({ root, path: 'index.html' }));

serve({ fetch: app.fetch, port: PREVIEW_PORT, hostname: 'localhost' });
