import type { App } from '../../http/app';

export function registerClientRoutes(_app: App): void {}
