import { ERROR_STATUSES, type ErrorCode } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { MessagePage } from './message-page';

interface ErrorText {
  title: string;
  message: string;
}

const ERROR_TEXTS: Partial<Record<ErrorCode, ErrorText>> = {
  not_found: {
    title: 'Page not found',
    message: 'This link is wrong or no longer works. Ask the person who sent it for a new one.',
  },
  rate_limited: {
    title: 'Too many requests',
    message: 'That was a lot of requests in a short time. Try again in an hour.',
  },
  slot_unavailable: { title: 'That time was just taken', message: 'That time was just taken. Pick another.' },
  no_free_slots: { title: 'No free times', message: 'These days have no free time left. Ask your host for new ones.' },
  booking_changed: {
    title: 'This booking just changed',
    message: 'Open the link in your email again to see the latest details.',
  },
  booking_cancelled: { title: 'This booking is cancelled', message: 'A cancelled booking can’t be changed.' },
  booking_ended: { title: 'This meeting is over', message: 'A past meeting can’t be changed.' },
  booking_full: { title: 'No seats left', message: 'All the seats for this time are taken.' },
  poll_closed: { title: 'This poll is closed', message: 'This poll no longer takes votes.' },
};

export function getErrorText(code: ErrorCode): ErrorText {
  const fallback =
    ERROR_STATUSES[code] >= 500
      ? { title: 'Something went wrong', message: 'The problem is on our side. Try again in a moment.' }
      : { title: 'That didn’t work', message: 'Go back, check what you entered and try again.' };
  return ERROR_TEXTS[code] ?? fallback;
}

export function ErrorPage({ code }: { code: ErrorCode }): JSX.Element {
  return <MessagePage icon={code === 'not_found' ? 'searchX' : 'info'} tone="neutral" {...getErrorText(code)} />;
}
