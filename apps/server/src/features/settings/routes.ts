import type { App } from '../../http/app';

export function registerSettingsRoutes(_app: App): void {}
