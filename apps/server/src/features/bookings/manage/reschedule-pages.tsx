import { instantSchema } from '@repo/contracts';
import { getLocalDate, MINUTE_MS } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { ApiError, parseInput } from '../../../http/api-error';
import type { HttpContext } from '../../../http/app';
import { consumeRateLimits } from '../../../http/rate-limits';
import { readFormValues } from '../../../pages/form-state';
import { Icon } from '../../../pages/icon';
import { Layout } from '../../../pages/layout';
import { sendPage } from '../../../pages/send-page';
import { TimeZoneForm } from '../../../pages/time-zone-form';
import { Fact, MeetingSummary } from '../../meeting-types/meeting-summary';
import { findFreeSlot } from '../../slots/list-free-slots';
import { loadSlotCalendar } from '../../slots/pages/load-slot-calendar';
import { SlotPicker } from '../../slots/pages/slot-picker';
import { loadAttendance } from './load-attendance';
import { ManageCard, MeetingReceipt } from './manage-card';
import { redirectToOverview, type ManageView } from './manage-view';
import { rescheduleAttendance } from './reschedule-attendance';

export async function showReschedulePage(context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  const { booking, hostNames, visitor, rescheduleRules } = view;
  if (!rescheduleRules) return redirectToOverview(http, view);
  const { criteria } = rescheduleRules;
  const path = `${view.path}/reschedule`;
  const calendar = await loadSlotCalendar(context, criteria, visitor.timeZone, http.req.query());
  const summary = {
    name: booking.title,
    description: 'Pick a new time. You keep your current one until you confirm.',
    durationMin: criteria.slotRules.durationMin,
    location: booking.location,
  };
  return sendPage(
    http,
    <Layout title={`Reschedule ${booking.title}`}>
      <div class="panel">
        <MeetingSummary profile={{ name: hostNames }} meetingType={summary}>
          <Fact icon="calendarClock">Booked for {visitor.formatDateTime(booking.start.getTime())}</Fact>
          <TimeZoneForm
            visitor={visitor}
            path={path}
            instant={calendar.daySlots[0]?.start ?? booking.start.getTime()}
            query={{ date: calendar.selectedDate }}
          />
          <a class="back" href={visitor.buildUrl(view.path)}>
            <Icon name="chevronLeft" /> Back to your booking
          </a>
        </MeetingSummary>
        <SlotPicker calendar={calendar} visitor={visitor} path={path} slotPath={`${path}/confirm`} />
      </div>
    </Layout>,
  );
}

interface NewStartProps {
  view: ManageView;
  start: number;
}

function PickerLink({ view: { visitor, path }, start, className }: NewStartProps & { className: string }): JSX.Element {
  return (
    <a class={className} href={visitor.buildUrl(`${path}/reschedule`, { date: getLocalDate(start, visitor.timeZone) })}>
      Pick another time
    </a>
  );
}

function ConfirmPage({ view, start, durationMin }: NewStartProps & { durationMin: number }): JSX.Element {
  const { booking, visitor, path } = view;
  return (
    <ManageCard
      icon="calendarClock"
      tone="accent"
      title="Move to this time?"
      message={`It replaces ${visitor.formatDateTime(booking.start.getTime())}.`}
    >
      <MeetingReceipt
        view={view}
        interval={{ start: new Date(start), end: new Date(start + durationMin * MINUTE_MS) }}
      />
      <form class="actions" method="post" action={visitor.buildUrl(`${path}/reschedule/confirm`)}>
        <input type="hidden" name="start" value={new Date(start).toISOString()} />
        <button class="button">Confirm new time</button>
        <PickerLink view={view} start={start} className="button secondary" />
      </form>
    </ManageCard>
  );
}

function sendRefusal(http: HttpContext, props: NewStartProps, title = 'That time was just taken'): Promise<Response> {
  return sendPage(
    http,
    <ManageCard icon="calendarX" tone="warning" title={title} message="Your booking hasn’t changed.">
      <MeetingReceipt view={props.view} />
      <PickerLink {...props} className="button" />
    </ManageCard>,
    409,
  );
}

export async function showRescheduleConfirmation(
  context: Context,
  http: HttpContext,
  view: ManageView,
): Promise<Response> {
  const startText = http.req.query('start');
  if (!view.rescheduleRules || !v.is(instantSchema, startText)) return redirectToOverview(http, view);
  const { criteria } = view.rescheduleRules;
  const props = { view, start: Date.parse(startText) };
  if (props.start === view.booking.start.getTime()) return redirectToOverview(http, view);
  if (!(await findFreeSlot(context, criteria, props.start))) return sendRefusal(http, props);
  return sendPage(http, <ConfirmPage {...props} durationMin={criteria.slotRules.durationMin} />);
}

/** The target is an absolute start, so a form that is submitted twice moves the booking once. */
export async function submitReschedule(context: Context, http: HttpContext, view: ManageView): Promise<Response> {
  if (!view.rescheduleRules) return redirectToOverview(http, view);
  const start = Date.parse(parseInput(instantSchema, (await readFormValues(http)).start));
  await consumeRateLimits(context, { PUBLIC_WRITES_PER_EMAIL: view.participant.email ?? view.participant.id });
  try {
    await rescheduleAttendance(context, view, view.rescheduleRules, start);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { booking } = await loadAttendance(context, view.token);
    if (booking.start.getTime() === start) return redirectToOverview(http, view, 'rescheduled');
    if (error.code === 'slot_unavailable') return sendRefusal(http, { view, start });
    if (error.fields?.participant) return sendRefusal(http, { view, start }, 'You’re already booked at that time');
    throw error;
  }
  return redirectToOverview(http, view, 'rescheduled');
}
