import { createTimeFormatter } from '@repo/time';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton } from './render-app';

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

export function openShareScreen({ id }) {
  act(() => router.push(`/share?meetingTypeId=${id}`));
}
