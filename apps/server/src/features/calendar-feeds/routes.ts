import type { App } from '../../http/app';

export function registerCalendarFeedRoutes(_app: App): void {}
