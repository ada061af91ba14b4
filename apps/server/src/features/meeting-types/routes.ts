import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { createMeetingType } from './create-meeting-type';
import { deleteMeetingType } from './delete-meeting-type';
import { duplicateMeetingType } from './duplicate-meeting-type';
import { listMeetingTypes } from './list-meeting-types';
import { loadVisibleMeetingType } from './load-meeting-type';
import { presentMeetingType } from './present-meeting-types';
import { regenerateLink } from './regenerate-link';
import { setMeetingTypeActive } from './set-meeting-type-active';
import { updateMeetingType } from './update-meeting-type';

export function registerMeetingTypeRoutes(app: App): void {
  registerRoute(app, endpoints.listMeetingTypes, listMeetingTypes);
  registerRoute(app, endpoints.createMeetingType, (context, { body }) => createMeetingType(context, body));
  registerRoute(app, endpoints.updateMeetingType, (context, { params, body }) =>
    updateMeetingType(context, params.id, body),
  );
  registerRoute(app, endpoints.getMeetingType, async (context, { params }) =>
    presentMeetingType(context, await loadVisibleMeetingType(context, params.id)),
  );
  registerRoute(app, endpoints.duplicateMeetingType, (context, { params }) => duplicateMeetingType(context, params.id));
  registerRoute(app, endpoints.setMeetingTypeActive, (context, { params, body }) =>
    setMeetingTypeActive(context, params.id, body.active),
  );
  registerRoute(app, endpoints.regenerateMeetingTypeLink, (context, { params }) => regenerateLink(context, params.id));
  registerRoute(app, endpoints.deleteMeetingType, (context, { params }) => deleteMeetingType(context, params.id));
}
