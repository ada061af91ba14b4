import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { createOpenPoll, voteAs } from '../../../server/test/support/dev-server-polls';
import { pressButton, renderApp, server } from '../support/render-app';

describe('Poll confirmation', () => {
  test('confirming the slot with most votes books its voters and closes the poll', async () => {
    const account = await server.createAccount();
    const { poll, monday, tuesday } = await createOpenPoll(server, account);
    await voteAs(server, poll, 'Amara Okafor', [monday]);
    await voteAs(server, poll, 'Mei Tanaka', [tuesday]);
    await voteAs(server, poll, 'Tom Becker', [tuesday]);
    await renderApp({ account, path: `/polls/${poll.id}` });

    await pressButton(/^Confirm Tue.* for 2 people$/);

    expect(await screen.findByText('Closed · meeting booked')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'View booking' })).toBeOnTheScreen();
    expect((await account.call(endpoints.listBookings, { query: { filter: 'upcoming' } })).items).toMatchObject([
      { start: tuesday, participants: [{ name: 'Mei Tanaka' }, { name: 'Tom Becker' }] },
    ]);
    expect(await (await fetch(poll.url)).text()).toContain('This poll is closed');
  });
});
