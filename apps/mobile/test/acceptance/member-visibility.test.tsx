import { screen } from '@testing-library/react-native';
import { createBookings, createTeamWithBookings, findRow, listRowLabels } from '../support/agenda';
import { renderApp } from '../support/render-app';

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
