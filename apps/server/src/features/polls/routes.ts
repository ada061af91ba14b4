import type { App } from '../../http/app';

export function registerPollRoutes(_app: App): void {}
