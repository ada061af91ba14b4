import { endpoints } from '@repo/contracts';
import { fireEvent, screen } from '@testing-library/react-native';
import { createBooking, createMeetingType, pressButton, server } from './render-app';

/** Books one hour with `host` on the next Monday for each entry of `namesByTime`, such as `{ '10:00': 'Mei Tanaka' }`. */
export async function createBookings(host, namesByTime, meetingTypeSettings = {}) {
  const meetingType = await createMeetingType(host, meetingTypeSettings);
  const bookings = [];
  for (const [time, name] of Object.entries(namesByTime)) {
    const invitee = { name, email: server.createEmailAddress('invitee'), timeZone: 'UTC' };
    const { id } = await createBooking(server, meetingType, server.getNextMondayAt(time), invitee);
    bookings.push({ id, ...invitee });
  }
  return bookings;
}

export async function createHostWithBookings(namesByTime) {
  const account = await server.createAccount();
  return { account, bookings: await createBookings(account, namesByTime) };
}

/** On the next Monday the member meets Mei Tanaka at 10:00, the owner Daniel Reyes at 11:00, and the admin Olena Koval at 12:00. */
export async function createTeamWithBookings() {
  const owner = await server.createAccount({ displayName: 'Nora Quist' });
  await owner.call(endpoints.createOrganization, { body: { name: 'Northlight' } });

  async function addTeammate(displayName, role) {
    const teammate = await server.createAccount({ displayName });
    const { id } = await owner.call(endpoints.inviteMember, { body: { email: teammate.email, role } });
    await teammate.call(endpoints.acceptInvitation, { params: { id } });
    return teammate;
  }

  const admin = await addTeammate('Jonas Berg', 'admin');
  const member = await addTeammate('Rina Shah', 'member');
  await createBookings(member, { '10:00': 'Mei Tanaka' });
  await createBookings(owner, { '11:00': 'Daniel Reyes' });
  await createBookings(admin, { '12:00': 'Olena Koval' });
  return { owner, admin, member, addTeammate };
}

/** The accessible names of the agenda's rows. */
export function listRowLabels() {
  return screen.queryAllByLabelText(/^[^,]+, \d\d:\d\d, /).map(({ props }) => props.accessibilityLabel);
}

export function listRowNames() {
  return listRowLabels()
    .map((label) => label.split(',')[0])
    .sort();
}

export function findRow(name, role = 'button') {
  return screen.findByRole(role, { name: new RegExp(`^${name}, \\d`) });
}

/** Long-presses the first row and presses the others. */
export async function selectRows(firstName, ...otherNames) {
  fireEvent(await findRow(firstName), 'longPress');
  for (const name of otherNames) await pressButton(new RegExp(`^${name}, `), 'checkbox');
}

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByProps({ refreshing: false }), 'refresh');
}
