import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { createMeetingType } from './create-meeting-type';
import { listMeetingTypes } from './list-meeting-types';
import { updateMeetingType } from './update-meeting-type';

export function registerMeetingTypeRoutes(app: App): void {
  registerRoute(app, endpoints.listMeetingTypes, listMeetingTypes);
  registerRoute(app, endpoints.createMeetingType, (context, { body }) => createMeetingType(context, body));
  registerRoute(app, endpoints.updateMeetingType, (context, { params, body }) =>
    updateMeetingType(context, params.id, body),
  );
}
