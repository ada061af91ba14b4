import { screen } from '@testing-library/react-native';
import { createBookedAccount } from '../support/bookings';
import { pressButton, renderApp, server } from '../support/render-app';

describe('Reschedule', () => {
  test('moving a booking to a free slot sets its status, adds a history entry and emails the participant', async () => {
    const { account, email } = await createBookedAccount({ timeZone: 'Asia/Tokyo' });
    await renderApp({ account });
    await pressButton(/^Mei Tanaka, 10:00/);
    await pressButton('Reschedule');
    await pressButton('13:00, 22:00 Tokyo', 'radio');

    await pressButton(/^Move to .*13:00$/);

    expect(await screen.findByText('Rescheduled by Nora Quist')).toBeOnTheScreen();
    expect(screen.getByText('Rescheduled')).toBeOnTheScreen();
    expect(screen.getByText(/, 13:00 – 14:00$/)).toBeOnTheScreen();
    expect((await server.waitForEmail(email, /^Rescheduled/)).subject).toMatch(/, 22:00$/);
  });
});
