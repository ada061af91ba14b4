import { ERROR_STATUSES, instantSchema, publicBookingInputSchema } from '@repo/contracts';
import { getLocalDate, MINUTE_MS } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import * as v from 'valibot';
import type { RequestContext } from '../../../context';
import { hasErrorCode, parseInput } from '../../../http/api-error';
import type { HttpContext } from '../../../http/app';
import { scopeIdempotencyKey } from '../../../http/idempotency-key';
import { describeFormError, readFormValues, type FormState } from '../../../pages/form-state';
import { Icon } from '../../../pages/icon';
import { InviteeFields } from '../../../pages/invitee-fields';
import { Layout } from '../../../pages/layout';
import { sendPage } from '../../../pages/send-page';
import { createVisitor, type Visitor } from '../../../pages/visitor';
import { createToken } from '../../../tokens';
import { MeetingSummary, TimeFacts } from '../../meeting-types/meeting-summary';
import type { PublishedMeetingType } from '../../meeting-types/published-meeting-type';
import { findFreeSlot } from '../../slots/list-free-slots';
import { assertHasSlots, buildSlotCriteria } from '../../slots/slot-criteria';
import { createPublicBooking } from '../create-public-booking';
import { ConfirmationPage } from './confirmation-page';
import { renderSlotTakenPage } from './slot-taken-page';

interface BookingFormProps {
  published: PublishedMeetingType;
  visitor: Visitor;
  start: number;
  form: FormState;
}

function BookingFormPage({ published, visitor, start, form }: BookingFormProps): JSX.Element {
  const { meetingType, path } = published;
  return (
    <Layout title={`Book ${meetingType.name}`}>
      <div class="panel">
        <MeetingSummary {...published}>
          <TimeFacts visitor={visitor} start={start} end={start + meetingType.durationMin * MINUTE_MS} />
        </MeetingSummary>
        <form class="form" method="post" action={visitor.buildUrl(`${path}/book`)}>
          <a class="back" href={visitor.buildUrl(path, { date: getLocalDate(start, visitor.timeZone) })}>
            <Icon name="chevronLeft" /> Pick another time
          </a>
          <h2>Your details</h2>
          <input type="hidden" name="start" value={new Date(start).toISOString()} />
          <input type="hidden" name="idempotencyKey" value={form.values.idempotencyKey ?? createToken(16)} />
          <InviteeFields form={form} />
          <button class="button">Confirm booking</button>
        </form>
      </div>
    </Layout>
  );
}

export async function showBookingForm(
  context: RequestContext,
  http: HttpContext,
  published: PublishedMeetingType,
): Promise<Response> {
  assertHasSlots(published.meetingType);
  const visitor = createVisitor(http, published);
  const startText = http.req.query('start');
  if (!v.is(instantSchema, startText)) return http.redirect(visitor.buildUrl(published.path));

  const props = { published, visitor, start: Date.parse(startText), form: { values: {} } };
  const slot = await findFreeSlot(
    context,
    buildSlotCriteria(published.meetingType, published.allowedInterval),
    props.start,
  );
  return slot
    ? sendPage(http, <BookingFormPage {...props} />)
    : sendPage(http, await renderSlotTakenPage(context, props), 409);
}

export async function submitBookingForm(
  context: RequestContext,
  http: HttpContext,
  published: PublishedMeetingType,
): Promise<Response> {
  assertHasSlots(published.meetingType);
  const visitor = createVisitor(http, published);
  const values = await readFormValues(http);
  const props = { published, visitor, start: Date.parse(parseInput(instantSchema, values.start)), form: { values } };
  try {
    const { timeZone, uses24HourClock } = visitor;
    const input = parseInput(publicBookingInputSchema, { ...values, timeZone, uses24HourClock });
    const idempotencyKey = scopeIdempotencyKey(http, values.idempotencyKey, input);
    const booking = await createPublicBooking({ ...context, idempotencyKey }, published, input);
    return await sendPage(
      http,
      <ConfirmationPage booking={booking} profile={published.profile} visitor={visitor} email={input.email} />,
    );
  } catch (error) {
    if (hasErrorCode(error, 'slot_unavailable')) return sendPage(http, await renderSlotTakenPage(context, props), 409);
    const { code, ...errors } = describeFormError(error);
    return sendPage(http, <BookingFormPage {...props} form={{ values, ...errors }} />, ERROR_STATUSES[code]);
  }
}
