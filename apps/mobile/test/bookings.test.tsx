import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { createBookedAccount, getBooking, selectNextMonday, setBookingState } from './support/bookings';
import { createBooking, createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';

describe('new booking', () => {
  test('a caller without an email address is booked and appears in the agenda', async () => {
    const account = await server.createAccount();
    await createMeetingType(account);
    await renderApp({ account, path: '/bookings/new' });
    await typeText('Name', 'Tom Becker');
    await typeText('Phone', '020 7946 0958');
    await selectNextMonday();
    await pressButton('11:00', 'radio');

    await pressButton(/^Book .*11:00$/);

    expect(await screen.findByRole('button', { name: /^Tom Becker, 11:00/ })).toBeOnTheScreen();
    const { items } = await account.call(endpoints.listBookings, { query: {} });
    expect(items).toMatchObject([{ participants: [{ email: null, phoneE164: '+442079460958' }] }]);
  });

  test('a given client takes one of the seats that a group has left', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account, { kind: 'group', maxParticipants: 3 });
    const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'));
    const client = await account.call(endpoints.createClient, { body: { name: 'Tom Becker' } });
    await renderApp({ account, path: `/bookings/new?clientId=${client.id}` });
    await selectNextMonday();
    await pressButton('10:00, 2 seats left', 'radio');

    await pressButton(/^Book /);

    await screen.findByText(/^Booked for/);
    const { participants } = await account.call(endpoints.getBooking, { params: { id } });
    expect(participants).toMatchObject([{ name: 'Mei Tanaka' }, { clientId: client.id }]);
  });

  test('a retry after a lost response succeeds instead of conflicting with the first request', async () => {
    const account = await server.createAccount();
    await createMeetingType(account);
    const device = await renderApp({ account, path: '/bookings/new' });
    await typeText('Name', 'Tom Becker');
    await selectNextMonday();
    await pressButton('11:00', 'radio');
    const { fetch } = device;
    device.fetch = (url, init) => fetch(url, init).then(() => Promise.reject(new TypeError('Network request failed')));
    await pressButton(/^Book /);
    await screen.findByText('Can’t reach the server');
    device.fetch = fetch;

    await pressButton(/^Book /);

    // The toast is mounted again when the modal closes.
    await waitFor(() => expect(screen.getByText(/^Booked for/)).toBeOnTheScreen());
  });

  test('a missing name is explained in a toast, since its field is out of view', async () => {
    const account = await server.createAccount();
    await createMeetingType(account);
    await renderApp({ account, path: '/bookings/new' });
    await selectNextMonday();
    await pressButton('11:00', 'radio');

    await pressButton(/^Book /);

    expect(await screen.findByText('Not booked')).toBeOnTheScreen();
  });

  test('the calendar ends at the booking horizon', async () => {
    const account = await server.createAccount();
    await createMeetingType(account, { horizonDays: 1 });
    await renderApp({ account, path: '/bookings/new' });

    // On the last day of a month, the horizon lies in the next one.
    await pressButton('Next month');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('without a meeting type, the screen offers to create one', async () => {
    await renderApp({ account: await server.createAccount(), path: '/bookings/new' });

    expect(await screen.findByText('Nothing to book yet')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  async function submitConflictingEdit() {
    const { account, id, path } = await createBookedAccount();
    await renderApp({ account, path });
    await pressButton('Edit');
    await typeText('Notes', 'Bring the contract');
    await account.call(endpoints.editBooking, { params: { id }, body: { title: 'Kickoff' } });
    await pressButton('Save');
    await screen.findByText('Their title');
    return { account, id };
  }

  test('a conflict shows the other change and keeps the typed notes', async () => {
    await submitConflictingEdit();

    expect(await screen.findByDisplayValue('Kickoff')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring the contract');
  });

  test('saving again after a conflict keeps both changes', async () => {
    const { account, id } = await submitConflictingEdit();

    await pressButton('Save');

    expect(await screen.findByText('Bring the contract')).toBeOnTheScreen();
    expect(await getBooking(account, id)).toMatchObject({ title: 'Kickoff', notes: 'Bring the contract' });
  });
});

test('a slot that was just taken is explained and leaves the picker', async () => {
  const { account, meetingType, path } = await createBookedAccount({ timeZone: 'UTC' });
  await renderApp({ account, path: `${path}/reschedule` });
  await pressButton('13:00', 'radio');
  await createBooking(server, meetingType, server.getNextMondayAt('13:00'));

  await pressButton(/^Move to/);

  expect(await screen.findByText('Slot no longer free')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Pick a new time' })).toBeDisabled();
  expect(screen.queryByRole('radio', { name: '13:00' })).toBeNull();
});

test('a cancelled booking shows its reason and cannot be edited', async () => {
  await renderApp(await createBookedAccount());
  await pressButton('Cancel');
  await typeText('Reason (optional)', 'I’m ill');

  await pressButton('Cancel meeting');

  expect(await screen.findByText('I’m ill')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Reschedule)$/ })).toBeNull();
});

test('a write from a form that was opened online is refused while offline', async () => {
  const { account, path } = await createBookedAccount();
  const device = await renderApp({ account, path: `${path}/cancel` });
  await screen.findByLabelText('Reason (optional)');
  device.setOnline(false);

  await pressButton('Cancel meeting');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('a past booking is deleted after a confirmation', async () => {
  const { account, id, path } = await createBookedAccount();
  await setBookingState(account, id, 'ended');
  const device = await renderApp({ account, path });

  await pressButton('Delete booking');

  await screen.findByText('Booking deleted');
  expect(device.state.confirmations).toMatchObject([{ title: 'Delete this booking?' }]);
  expect((await account.send(endpoints.getBooking, { params: { id } })).status).toBe(404);
});

test('a failed email is announced above the details', async () => {
  const { account, id, path } = await createBookedAccount();
  await setBookingState(account, id, 'undelivered');

  await renderApp({ account, path });

  expect(await screen.findByText('1 email didn’t arrive. Resend in History.')).toBeOnTheScreen();
});

test('Resend delivers an email that failed', async () => {
  const { account, id, path } = await createBookedAccount();
  await setBookingState(account, id, 'undelivered');
  await renderApp({ account, path });
  await screen.findByText('Not delivered to Mei Tanaka');

  await pressButton('Resend');

  expect(await screen.findByText('Emailed to Mei and Nora')).toBeOnTheScreen();
});

describe('participants', () => {
  test('a typed person is added as invited', async () => {
    await renderApp(await createBookedAccount());
    await pressButton('Add person');
    await typeText('Name', 'Tom Becker');
    await typeText('Email', ' Tom@Example.com ');

    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Tom Becker, tom@example.com, invited' })).toBeOnTheScreen();
  });

  test('the client picker omits those who already take part', async () => {
    const { account, path } = await createBookedAccount();
    await account.call(endpoints.createClient, { body: { name: 'Tom Becker', email: 'tom@example.com' } });
    await renderApp({ account, path: `${path}/add-participant` });

    await pressButton('Choose from clients');

    await screen.findByLabelText('Tom Becker, tom@example.com');
    expect(screen.queryByLabelText(/^Mei Tanaka, /)).not.toBeOnTheScreen();
  });

  test('a client who was found in the picker is added', async () => {
    const { account, id, path } = await createBookedAccount();
    const client = await account.call(endpoints.createClient, { body: { name: 'Tom Becker' } });
    await renderApp({ account, path: `${path}/add-participant` });
    await pressButton('Choose from clients');
    await typeText('Name, email or phone', 'BECK');
    await pressButton('Tom Becker');

    await pressButton('Add');

    await screen.findByText('Tom Becker added');
    expect((await getBooking(account, id)).participants).toMatchObject([
      { name: 'Mei Tanaka' },
      { clientId: client.id },
    ]);
  });

  test('a removed participant leaves the list', async () => {
    const { account, id, path } = await createBookedAccount();
    await account.call(endpoints.addParticipant, { params: { id }, body: { name: 'Tom Becker' } });
    await renderApp({ account, path });
    await pressButton(/^Tom Becker,/);

    await pressButton('Remove from meeting');

    await screen.findByText('Tom Becker removed by Nora Quist');
    expect(screen.queryByText('Tom Becker')).toBeNull();
  });

  test('WhatsApp opens a chat with the phone number typed at booking', async () => {
    const device = await renderApp(await createBookedAccount({ phone: '+1 (202) 555-0123' }));
    device.state.installedUrlSchemes.push('whatsapp');

    await pressButton('WhatsApp');

    expect(device.state.openedUrls).toEqual(['whatsapp://send?phone=12025550123']);
  });

  test('without a phone number, Viber offers the client’s editor', async () => {
    await renderApp(await createBookedAccount());
    await pressButton('Viber');

    await pressButton('Add number');

    expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('');
  });

  test('a full group takes another person after its type’s limit is raised', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account, { kind: 'group', maxParticipants: 2 });
    const { id } = await createBooking(server, meetingType, server.getNextMondayAt('10:00'));
    await account.call(endpoints.addParticipant, { params: { id }, body: { name: 'Tom Becker' } });
    await account.call(endpoints.updateMeetingType, {
      params: { id: meetingType.id },
      body: { ...meetingType, maxParticipants: 3 },
    });

    await renderApp({ account, path: `/bookings/${id}` });

    expect(await screen.findByRole('button', { name: 'Add person' })).toBeEnabled();
  });
});

test('an owner reassigns a booking to a free teammate', async () => {
  const account = await server.createAccount();
  const teammate = await server.createAccount({ displayName: 'Jonas Berg' });
  await account.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  const invitation = await account.call(endpoints.inviteMember, { body: { email: teammate.email, role: 'member' } });
  await teammate.call(endpoints.acceptInvitation, { params: { id: invitation.id } });
  const { id } = await createBooking(server, await createMeetingType(account), server.getNextMondayAt('10:00'));
  await renderApp({ account, path: `/bookings/${id}` });
  await pressButton('Reassign from Nora Quist');
  await pressButton('Jonas Berg, Free at this time', 'radio');

  await pressButton('Reassign to Jonas');

  expect(await screen.findByRole('button', { name: 'Reassign from Jonas Berg' })).toBeOnTheScreen();
});
