import type { HttpBindings } from '@hono/node-server';
import type { Context as HonoContext, Hono } from 'hono';
import type { RequestContext } from '../context';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { context: RequestContext; userId?: string };
}

export type App = Hono<AppEnvironment>;
export type HttpContext = HonoContext<AppEnvironment>;
