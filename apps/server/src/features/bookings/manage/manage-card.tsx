import { formatLocation, isHttpUrl } from '@repo/contracts';
import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { MessagePage } from '../../../pages/message-page';
import { Fact, LOCATION_ICONS, TimeFacts } from '../../meeting-types/meeting-summary';
import { isAttending } from './load-attendance';
import type { ManageView } from './manage-view';

const MANAGE_STYLES = `
.receipt a { color: var(--accent); text-decoration: underline; text-underline-offset: 3px }
.receipt.inactive .fact strong { color: var(--textMuted); text-decoration: line-through }
.reason { white-space: pre-line }
.actions { display: grid; gap: 8px; width: 100%; margin-top: 8px; text-align: left }
.actions .field { margin-bottom: 8px }
.hint { margin-top: 8px; text-align: center }
`;

export type CardHeader = Pick<Parameters<typeof MessagePage>[0], 'icon' | 'tone' | 'title' | 'message'>;

export function ManageCard({ children, ...header }: PropsWithChildren<CardHeader>): JSX.Element {
  return (
    <MessagePage {...header} styles={MANAGE_STYLES}>
      {children}
    </MessagePage>
  );
}

interface MeetingReceiptProps {
  view: ManageView;
  /** Shows the meeting at this time instead of its own. */
  interval?: { start: Date; end: Date };
}

/** Shows nothing of other participants or the hosts' notes. The location is only for those who attend. */
export function MeetingReceipt({
  view,
  interval = view.booking,
  children,
}: PropsWithChildren<MeetingReceiptProps>): JSX.Element {
  const { booking, hostNames, visitor, state } = view;
  const locationText = formatLocation(booking.location);
  return (
    <div class={state === 'cancelled' || state === 'removed' ? 'facts receipt inactive' : 'facts receipt'}>
      <strong>
        {booking.title} with {hostNames}
      </strong>
      <TimeFacts visitor={visitor} start={interval.start.getTime()} end={interval.end.getTime()} />
      {isAttending(view) && (
        <Fact icon={LOCATION_ICONS[booking.location.kind]}>
          {isHttpUrl(locationText) ? <a href={locationText}>{locationText}</a> : locationText}
        </Fact>
      )}
      {children}
    </div>
  );
}
