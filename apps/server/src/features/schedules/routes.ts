import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { listSchedules } from './list-schedules';

export function registerScheduleRoutes(app: App): void {
  registerRoute(app, endpoints.listSchedules, listSchedules);
}
