import { screen, waitFor } from '@testing-library/react-native';
import { createHostWithBookings, listRowLabels, selectRows } from '../support/agenda';
import { pressButton, renderApp } from '../support/render-app';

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
