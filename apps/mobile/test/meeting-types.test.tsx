import { endpoints } from '@repo/contracts';
import { screen, waitFor } from '@testing-library/react-native';
import { createBooking, createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';

async function createOrganization() {
  const owner = await server.createAccount({ displayName: 'Sofia Lind' });
  const member = await server.createAccount({ displayName: 'Rina Shah' });
  const organization = await owner.call(endpoints.createOrganization, { body: { name: 'Northlight' } });
  const { id } = await owner.call(endpoints.inviteMember, { body: { email: member.email, role: 'member' } });
  await member.call(endpoints.acceptInvitation, { params: { id } });
  return { owner, member, organization };
}

async function listMeetingTypes(account) {
  return (await account.call(endpoints.listMeetingTypes)).items;
}

test('a saved meeting type is listed', async () => {
  const account = await server.createAccount();
  await renderApp({ account, path: '/meeting-types' });

  await pressButton('New meeting type');
  await typeText('Name', 'Portfolio review');
  await pressButton('45 minutes');
  await pressButton('Save');

  expect(await screen.findByText(/^45 min · Video/)).toBeOnTheScreen();
  expect(await listMeetingTypes(account)).toMatchObject([{ name: 'Portfolio review', durationMin: 45 }]);
});

test('a link name that is in use is an error beside its field, and the input stays', async () => {
  const account = await server.createAccount();
  await createMeetingType(account);
  await renderApp({ account, path: '/meeting-types/new' });

  await typeText('Name', 'Review');
  await typeText('Link name', 'consultation');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Another meeting type already uses this link.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Review');
});

test('leaving a changed form asks first', async () => {
  const device = await renderApp({ account: await server.createAccount(), path: '/meeting-types/new' });
  device.state.confirmationAnswer = false;

  await typeText('Name', 'Review');
  await pressButton('Cancel');

  await waitFor(() => expect(device.state.confirmations).toMatchObject([{ title: 'Discard your changes?' }]));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Review');
});

test('the copy button puts the link on the clipboard', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  const device = await renderApp({ account, path: '/meeting-types' });

  await pressButton('Copy link to Consultation');

  await screen.findByText('Link copied');
  expect(device.state.clipboardText).toBe(meetingType.url);
});

test('the share button opens the slots of its meeting type', async () => {
  const account = await server.createAccount();
  await createMeetingType(account);
  await createMeetingType(account, { name: 'Review' });
  await renderApp({ account, path: '/meeting-types' });

  await pressButton('Share Review');

  expect(await screen.findByRole('button', { name: 'Meeting type, Review' })).toBeOnTheScreen();
});

test('the booking page has a QR code', async () => {
  const account = await server.createAccount();
  await createMeetingType(account);
  await renderApp({ account, path: '/meeting-types' });

  await pressButton('QR code of your booking page');

  expect(await screen.findByLabelText('QR code of the link')).toBeOnTheScreen();
});

test('the editor does not start from the cached meeting type when its fetch fails', async () => {
  const account = await server.createAccount();
  await createMeetingType(account);
  const device = await renderApp({ account, path: '/meeting-types' });
  await pressButton(/^Consultation/);
  await screen.findByLabelText('Name');
  await pressButton('Cancel');
  device.fetch = () => Promise.reject(new TypeError('Network request failed'));

  await pressButton(/^Consultation/);

  expect(await screen.findByRole('heading', { name: 'Can’t reach the server' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

test('a participant limit out of range is an error beside its field and in a toast', async () => {
  await renderApp({ account: await server.createAccount(), path: '/meeting-types/new' });

  await typeText('Name', 'Workshop');
  await pressButton('Group', 'radio');
  await typeText('Participant limit', '51');
  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Enter 1 to 50 people.' })).toBeOnTheScreen();
  expect(screen.getByText('Check what you entered')).toBeOnTheScreen();
});

test('an address does not become the video link when the location kind changes', async () => {
  const account = await server.createAccount();
  const { id } = await createMeetingType(account, { location: { kind: 'in_person', value: '1 Main Street' } });
  await renderApp({ account, path: `/meeting-types/${id}/edit` });

  await pressButton('Location, In person');
  await pressButton('Video call', 'radio');

  expect(await screen.findByLabelText('Video link')).toHaveDisplayValue('');
});

test('a kind that a booking locked during the edit is an error beside the kind control', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  await renderApp({ account, path: `/meeting-types/${meetingType.id}/edit` });
  await pressButton('Group', 'radio');
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'), { email: server.createEmailAddress() });

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /The kind can’t change/ })).toBeOnTheScreen();
});

test('an admin creates a round-robin type under the organization’s link', async () => {
  const { owner, organization } = await createOrganization();
  await renderApp({ account: owner, path: '/meeting-types/new' });

  await typeText('Name', 'Support');
  await pressButton('Hosts, Sofia Lind');
  await pressButton(/^Rina Shah/, 'checkbox');
  await pressButton('Done');
  await pressButton('Who attends, Collective');
  await pressButton(/^Round robin/, 'radio');
  await screen.findByText(new RegExp(`/${organization.handle}/support$`));
  await pressButton('Save');

  await screen.findByText('Meeting type created');
  expect(await listMeetingTypes(owner)).toMatchObject([
    {
      url: `${organization.profileUrl}/support`,
      hostMode: 'round_robin',
      hosts: [{ displayName: 'Sofia Lind' }, { displayName: 'Rina Shah' }],
    },
  ]);
});

test('a member is offered no teammate as a host', async () => {
  const { member } = await createOrganization();
  await renderApp({ account: member, path: '/meeting-types/new' });

  await pressButton('Hosts, Rina Shah');

  await screen.findByRole('checkbox', { name: /^Rina Shah/ });
  expect(screen.queryByRole('checkbox', { name: /^Sofia Lind/ })).not.toBeOnTheScreen();
});

test('a member of an organization can create a personal type', async () => {
  const { member } = await createOrganization();
  await renderApp({ account: member, path: '/meeting-types/new' });

  await typeText('Name', 'Mentoring');
  await pressButton('Personal', 'radio');
  await pressButton('Save');

  await screen.findByText('Meeting type created');
  expect(await listMeetingTypes(member)).toMatchObject([{ orgId: null }]);
});

test('a type of the organization cannot be made personal', async () => {
  const { owner } = await createOrganization();
  const { id } = await createMeetingType(owner);

  await renderApp({ account: owner, path: `/meeting-types/${id}/edit` });

  expect(await screen.findByRole('radio', { name: 'Personal' })).toBeDisabled();
});

test('a type of the organization is offered its schedules and no personal one', async () => {
  const { owner } = await createOrganization();
  const [globalSchedule] = (await owner.call(endpoints.listSchedules)).items;
  await owner.call(endpoints.createSchedule, { body: { ...globalSchedule, name: 'Evenings', scope: 'personal' } });
  await owner.call(endpoints.createSchedule, { body: { ...globalSchedule, name: 'Office', scope: 'organization' } });
  await renderApp({ account: owner, path: '/meeting-types/new' });

  await pressButton('Schedule, Global');

  expect(await screen.findByRole('radio', { name: 'Office' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Evenings' })).toBeNull();
});

test('a co-host sees the settings without editing controls, and the reason', async () => {
  const { owner, member } = await createOrganization();
  await createMeetingType(owner, { hostIds: [owner.id, member.id] });
  await renderApp({ account: member, path: '/meeting-types' });

  await pressButton(/^Consultation/);

  expect(await screen.findByText('Only its owner or an admin can change this meeting type.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('duplicating opens the copy in the editor', async () => {
  const account = await server.createAccount();
  const { id } = await createMeetingType(account);
  await renderApp({ account, path: `/meeting-types/${id}/edit` });

  await pressButton('Duplicate');

  expect(await screen.findByDisplayValue('Consultation (copy)')).toBeOnTheScreen();
});

test('deleting a type with an upcoming booking offers to turn it off', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'), { email: server.createEmailAddress() });
  const device = await renderApp({ account, path: `/meeting-types/${meetingType.id}/edit` });

  await pressButton('Delete meeting type');

  await screen.findByText('Turned off');
  expect(device.state.confirmations).toMatchObject([{ confirmLabel: 'Delete' }, { confirmLabel: 'Turn off' }]);
  expect(await listMeetingTypes(account)).toMatchObject([{ active: false }]);
});

test('saving after the offered deactivation does not turn the type on again', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  await createBooking(server, meetingType, server.getNextMondayAt('10:00'), { email: server.createEmailAddress() });
  await renderApp({ account, path: `/meeting-types/${meetingType.id}/edit` });
  await pressButton('Delete meeting type');
  await screen.findByText('Turned off');

  await pressButton('Save');

  await screen.findByText('Meeting type saved');
  expect(await listMeetingTypes(account)).toMatchObject([{ active: false }]);
});
