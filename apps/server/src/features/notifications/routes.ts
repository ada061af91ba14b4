import type { App } from '../../http/app';

export function registerNotificationRoutes(_app: App): void {}
