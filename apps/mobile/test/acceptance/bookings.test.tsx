import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { createOpenPoll, voteAs } from '../../../server/test/support/dev-server-polls';
import {
  createBookings,
  createHostWithBookings,
  createTeamWithBookings,
  findRow,
  listRowLabels,
  selectRows,
} from '../support/agenda';
import { createBookedAccount } from '../support/bookings';
import { pressButton, renderApp, server, typeText } from '../support/render-app';

describe('Fresh signup', () => {
  test('a new account sees the empty agenda with a button to create a meeting type', async () => {
    const email = server.createEmailAddress();
    await renderApp();

    await pressButton('Create an account');
    await typeText('Your email', email);
    await pressButton('Send code');
    await typeText('6-digit code', (await server.waitForVerification(email)).code);
    await typeText('Your name', 'Nora Quist');
    await pressButton('Create account');

    expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create meeting type' })).toBeOnTheScreen();
  });
});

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

describe('Bulk cancel', () => {
  test('three selected bookings all show as cancelled, and the toast reads "3 cancelled"', async () => {
    const { account } = await createHostWithBookings({
      '10:00': 'Mei Tanaka',
      '11:00': 'Daniel Reyes',
      '12:00': 'Olena Koval',
      '13:00': 'Tom Becker',
    });
    await renderApp({ account });

    await selectRows('Mei Tanaka', 'Daniel Reyes', 'Olena Koval');
    await pressButton('Cancel');
    await screen.findByText('Cancel 3 meetings and email 3 people?');
    await pressButton('Cancel 3 meetings');

    expect(await screen.findByText('3 cancelled')).toBeOnTheScreen();
    await screen.findByLabelText('Next meeting: Tom Becker');
    await waitFor(() =>
      expect(listRowLabels().sort()).toEqual([
        'Daniel Reyes, 11:00, Consultation, Cancelled',
        'Mei Tanaka, 10:00, Consultation, Cancelled',
        'Olena Koval, 12:00, Consultation, Cancelled',
        'Tom Becker, 13:00, Consultation',
      ]),
    );
  });
});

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

describe('Member visibility', () => {
  test('a member sees neither another member’s booking nor the host filter', async () => {
    const { member, addTeammate } = await createTeamWithBookings();
    await createBookings(await addTeammate('Marco Bianchi', 'member'), { '09:00': 'Tom Becker' });

    await renderApp({ account: member });

    await findRow('Mei Tanaka');
    expect(listRowLabels()).toEqual(['Mei Tanaka, 10:00, Consultation']);
    expect(screen.queryByRole('button', { name: 'Filter by host' })).not.toBeOnTheScreen();
  });

  test('an admin sees every host’s booking, with the host’s name', async () => {
    const { admin } = await createTeamWithBookings();

    await renderApp({ account: admin });

    await findRow('Mei Tanaka');
    expect(listRowLabels()).toEqual([
      'Mei Tanaka, 10:00, Consultation, hosted by Rina Shah',
      'Daniel Reyes, 11:00, Consultation, hosted by Nora Quist',
      'Olena Koval, 12:00, Consultation, hosted by You',
    ]);
  });
});
