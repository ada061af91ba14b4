import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { loadVisibleMeetingType } from '../meeting-types/load-meeting-type';
import { loadMeetingTypeByAddress } from '../meeting-types/published-meeting-type';
import { querySlots } from './list-free-slots';
import { assertHasSlots, buildHostCriteria, buildSlotCriteria } from './slot-criteria';

export function registerSlotRoutes(app: App): void {
  registerRoute(app, endpoints.listPublicSlots, (context, { params, query }) =>
    context.coalesceRead(['publicSlots', params, query], async () => {
      const meetingType = await loadMeetingTypeByAddress(context, { ...params, token: query.token });
      assertHasSlots(meetingType);
      return querySlots(context, buildSlotCriteria(meetingType), query);
    }),
  );
  registerRoute(app, endpoints.listSlots, async (context, { params, query }) => {
    const meetingType = await loadVisibleMeetingType(context, params.id);
    assertHasSlots(meetingType);
    return querySlots(context, buildHostCriteria(meetingType, context.actor), query);
  });
}
