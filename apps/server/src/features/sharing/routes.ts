import type { App } from '../../http/app';

export function registerSharingRoutes(_app: App): void {}
