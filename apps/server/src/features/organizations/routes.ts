import type { App } from '../../http/app';

export function registerOrganizationRoutes(_app: App): void {}
