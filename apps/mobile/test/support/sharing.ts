import { createTimeFormatter } from '@repo/time';
import { screen, waitFor, within } from '@testing-library/react-native';
import { createMeetingType, pressButton, server } from './render-app';

export function formatLongDate(instant) {
  return createTimeFormatter({ timeZone: 'UTC' }).formatDay(Date.parse(instant), 'long');
}

/** Lists the times that the Share slots preview shows on the UTC date of `instant`. */
export async function findPreviewTimes(instant) {
  const day = await screen.findByLabelText(formatLongDate(instant));
  return within(day)
    .getAllByText(/^\d\d:\d\d$/)
    .map(({ props }) => props.children);
}

/** The output buttons are disabled until the preview has slots. */
export async function pressOutputButton(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await pressButton(name);
}

/** Its candidates are 10:00 and 20:00 on the Tuesday after `getNextMondayAt`. */
export function createOpenPoll(host) {
  const candidateSlots = [server.getNextMondayAt('10:00', 1), server.getNextMondayAt('20:00', 1)];
  return createMeetingType(host, {
    name: 'Planning',
    kind: 'poll',
    poll: { candidateSlots, maxVotesPerInvitee: 1, closesAt: server.getNextMondayAt('12:00') },
  });
}
