import type { Context } from '../../../context';
import type { HttpContext } from '../../../http/app';
import { Layout } from '../../../pages/layout';
import { sendPage } from '../../../pages/send-page';
import { createVisitor } from '../../../pages/visitor';
import { MeetingSummary } from '../../meeting-types/meeting-summary';
import type { PublishedMeetingType } from '../../meeting-types/published-meeting-type';
import { assertHasSlots, buildSlotCriteria } from '../../slots/slot-criteria';
import { loadSlotCalendar } from '../../slots/pages/load-slot-calendar';
import { SlotPicker } from '../../slots/pages/slot-picker';
import { TimeZoneForm } from '../../../pages/time-zone-form';

export async function showBookingPage(
  context: Context,
  http: HttpContext,
  published: PublishedMeetingType,
): Promise<Response> {
  assertHasSlots(published.meetingType);
  const { meetingType, profile, path, token, allowedInterval } = published;
  const visitor = createVisitor(http, published);
  const { date, month } = http.req.query();
  const calendar = await context.coalesceRead(
    ['slotCalendar', meetingType, allowedInterval, visitor.timeZone, date, month],
    () => loadSlotCalendar(context, buildSlotCriteria(meetingType, allowedInterval), visitor.timeZone, { date, month }),
  );
  return sendPage(
    http,
    <Layout title={`${meetingType.name} · ${profile.name}`} isIndexable={!token && !allowedInterval}>
      <div class="panel">
        <MeetingSummary {...published}>
          <TimeZoneForm
            visitor={visitor}
            path={path}
            instant={calendar.daySlots[0]?.start ?? context.clock.getNow().getTime()}
            query={{ date: calendar.selectedDate }}
          />
        </MeetingSummary>
        <SlotPicker calendar={calendar} visitor={visitor} path={path} slotPath={`${path}/book`} />
      </div>
    </Layout>,
  );
}
