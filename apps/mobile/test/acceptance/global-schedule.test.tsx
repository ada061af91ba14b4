import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMeetingType, pressButton, renderApp, server } from '../support/render-app';
import { findPreviewTimes, openShareScreen } from '../support/sharing';

describe('Global schedule', () => {
  test('closing Friday removes the Friday slots of both meeting types that use it', async () => {
    const account = await server.createAccount();
    const meetingTypes = [await createMeetingType(account), await createMeetingType(account, { name: 'Review' })];
    await renderApp({ account, path: '/availability' });
    await screen.findByText(/Used by 2 meeting types/);
    openShareScreen(meetingTypes[0]);
    await screen.findAllByLabelText(/^Friday/);
    await pressButton('Close');

    await pressButton(/^Global schedule/);
    fireEvent(await screen.findByLabelText('Friday'), 'valueChange', false);
    await pressButton('Save');
    await screen.findByText('Mon – Thu');

    for (const meetingType of meetingTypes) {
      openShareScreen(meetingType);
      await waitFor(async () => {
        expect(await findPreviewTimes(server.getNextMondayAt('00:00'))).toHaveLength(8);
        expect(screen.queryAllByLabelText(/^Friday/).length).toBe(0);
      });
      await pressButton('Close');
    }
  });
});
