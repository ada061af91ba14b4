import { screen, waitFor } from '@testing-library/react-native';
import { createMeetingType, pressButton, renderApp, server, typeText } from '../support/render-app';
import { findPreviewTimes, openShareScreen } from '../support/sharing';

describe('Reverse calendar', () => {
  test('after a sync, slots that overlap a busy event from 14:00 to 15:00 disappear from Share slots', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account);
    const monday = server.getNextMondayAt('00:00');
    await renderApp({ account, path: '/availability' });
    await screen.findByText('Global schedule');
    openShareScreen(meetingType);
    expect(await findPreviewTimes(monday)).toContain('14:00');
    await pressButton('Close');

    await pressButton(/^Reverse calendar/);
    await pressButton('Add calendar');
    await typeText('Calendar address', 'https://calendar.example.com/daily.ics');
    await pressButton('Add');
    await pressButton('Sync now');
    await screen.findByRole('button', { name: 'Sync now', busy: false });
    openShareScreen(meetingType);

    await waitFor(async () =>
      expect(await findPreviewTimes(monday)).toEqual(['09:00', '10:00', '11:00', '12:00', '13:00', '15:00', '16:00']),
    );
  });
});
