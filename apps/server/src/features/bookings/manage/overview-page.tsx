import { getLocalDate } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { Icon } from '../../../pages/icon';
import { Fact } from '../../meeting-types/meeting-summary';
import { isReadOnly, type AttendanceState } from './load-attendance';
import { ManageCard, MeetingReceipt, type CardHeader } from './manage-card';
import type { ManageView } from './manage-view';

const HEADERS: Record<AttendanceState, CardHeader> = {
  accepted: {
    icon: 'check',
    tone: 'accent',
    title: 'You’re booked',
    message: 'Need to make a change? Do it here.',
  },
  invited: {
    icon: 'calendarPlus',
    tone: 'accent',
    title: 'You’re invited',
    message: 'Let your host know whether you can come.',
  },
  declined: {
    icon: 'calendarX',
    tone: 'neutral',
    title: 'You declined',
    message: 'Your host knows that you can’t come.',
  },
  removed: {
    icon: 'calendarX',
    tone: 'neutral',
    title: 'Your booking is cancelled',
    message: 'You’re no longer in this meeting.',
  },
  cancelled: {
    icon: 'calendarX',
    tone: 'neutral',
    title: 'Your booking is cancelled',
    message: 'This meeting won’t take place.',
  },
  ended: { icon: 'clock', tone: 'neutral', title: 'This meeting is over', message: 'A past meeting can’t be changed.' },
};

const RESCHEDULED_HEADER: CardHeader = {
  icon: 'check',
  tone: 'accent',
  title: 'Your new time is booked',
  message: 'An updated calendar invitation is on its way.',
};

function AnswerActions({ visitor, path, state }: ManageView): JSX.Element {
  return (
    <form class="actions" method="post" action={visitor.buildUrl(`${path}/answer`)}>
      <button class={state === 'invited' ? 'button' : 'button secondary'} name="status" value="accepted">
        {state === 'invited' ? 'Accept' : 'Accept after all'}
      </button>
      {state === 'invited' && (
        <button class="button secondary" name="status" value="declined">
          Decline
        </button>
      )}
    </form>
  );
}

function BookingActions({ booking, visitor, path, rescheduleRules }: ManageView): JSX.Element {
  const date = getLocalDate(booking.start.getTime(), visitor.timeZone);
  return (
    <div class="actions">
      <a class="button" href={`${path}/invite.ics`}>
        <Icon name="calendarPlus" /> Add to calendar
      </a>
      {rescheduleRules && (
        <a class="button secondary" href={visitor.buildUrl(`${path}/reschedule`, { date })}>
          <Icon name="calendarClock" /> Reschedule
        </a>
      )}
      <a class="button danger" href={visitor.buildUrl(`${path}/cancel`)}>
        <Icon name="calendarX" /> Cancel booking
      </a>
      {!rescheduleRules && (
        <p class="muted small hint">Need another time? Reply to your confirmation email to ask your host.</p>
      )}
    </div>
  );
}

export function OverviewPage({ view, isRescheduled }: { view: ManageView; isRescheduled: boolean }): JSX.Element {
  const { booking, state } = view;
  const Actions = state === 'accepted' ? BookingActions : AnswerActions;
  return (
    <ManageCard {...(isRescheduled && state === 'accepted' ? RESCHEDULED_HEADER : HEADERS[state])}>
      <MeetingReceipt view={view}>
        {state === 'cancelled' && booking.cancelReason && (
          <Fact icon="info">
            <span class="reason">{booking.cancelReason}</span>
          </Fact>
        )}
      </MeetingReceipt>
      {!isReadOnly(view) && <Actions {...view} />}
    </ManageCard>
  );
}
