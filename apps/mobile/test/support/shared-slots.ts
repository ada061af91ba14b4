import { createTimeFormatter } from '@repo/time';
import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

export function openPath(path) {
  act(() => router.push(path));
}

/** Lists the times that the Share slots screen shows on the UTC date of `instant`. */
export function listSharedTimes(instant) {
  const day = screen.getByLabelText(createTimeFormatter({ timeZone: 'UTC' }).formatDay(Date.parse(instant), 'long'));
  return within(day)
    .getAllByText(/^\d\d:\d\d$/)
    .map(({ props }) => props.children);
}
