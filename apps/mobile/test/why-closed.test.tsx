import { endpoints } from '@repo/contracts';
import { screen } from '@testing-library/react-native';
import { foldExplanations } from '../src/features/slots/why-closed/explanation-runs';
import { createBooking, createMeetingType, pressButton, renderApp, server } from './support/render-app';

test('each run of times shows its reason', async () => {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, { bufferAfterMin: 10 });
  const start = server.getNextMondayAt('09:00');
  await createBooking(server, meetingType, start);
  await account.call(endpoints.addCalendarFeed, { body: { url: 'https://calendar.example.com/daily.ics' } });

  await renderApp({ account, path: `/why-closed?meetingTypeId=${meetingType.id}&date=${start.slice(0, 10)}` });

  const times = await screen.findAllByText(/^\d\d:\d\d/);
  const reasons = screen.getAllByText(/^(Outside|Overlaps|Too|Free|You’re)/);
  expect(times.map(({ props }, index) => [props.children, reasons[index].props.children])).toEqual([
    ['00:00 to 08:00', 'Outside the schedule’s hours'],
    ['09:00', 'Overlaps a booking'],
    ['10:00', 'Too close to a booking or busy time, because of a buffer'],
    ['11:00, 12:00', 'Free to book'],
    ['13:00', 'Too close to a booking or busy time, because of a buffer'],
    ['14:00', 'You’re busy in your reverse calendar'],
    ['15:00, 16:00', 'Free to book'],
    ['17:00 to 23:00', 'Outside the schedule’s hours'],
  ]);
});

test('another day and meeting type can be chosen', async () => {
  const account = await server.createAccount();
  const { id } = await createMeetingType(account);
  await createMeetingType(account, { name: 'Same day', horizonDays: 1 });
  const sunday = server.getNextMondayAt('00:00', 6).slice(0, 10);
  await renderApp({ account, path: `/why-closed?meetingTypeId=${id}&date=${sunday}` });

  await pressButton('Next day');
  await pressButton(/^Meeting type,/);
  await pressButton(/^Same day/, 'radio');

  expect(await screen.findByText('Too far ahead: people can book up to 1 day ahead')).toBeOnTheScreen();
});

test('times of different bookings are separate runs', () => {
  const explanations = [
    { start: '2027-03-01T09:00:00Z', reason: 'booking', bookingId: 'first' },
    { start: '2027-03-01T10:00:00Z', reason: 'booking', bookingId: 'second' },
  ];

  expect(foldExplanations(explanations, 0).map(({ bookingId }) => bookingId)).toEqual(['first', 'second']);
});

test('a time before now is past, not too soon', () => {
  const explanations = [
    { start: '2027-03-01T09:00:00Z', reason: 'notice' },
    { start: '2027-03-01T10:00:00Z', reason: 'notice' },
  ];

  const runs = foldExplanations(explanations, Date.parse('2027-03-01T09:30:00Z'));

  expect(runs.map(({ reason }) => reason)).toEqual(['past', 'notice']);
});
