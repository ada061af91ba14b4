import { createBooking, createMeetingType, renderApp, server } from '../support/render-app';
import { findPreviewTimes } from '../support/sharing';

/** Opens Share slots for a 30-minute type with a 10-minute buffer after it, and a booking at 10:00. */
async function findMorningTimes(slotStepMin) {
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account, { durationMin: 30, bufferAfterMin: 10, slotStepMin });
  const start = server.getNextMondayAt('10:00');
  await createBooking(server, meetingType, start);
  await renderApp({ account, path: `/share?meetingTypeId=${meetingType.id}` });
  return (await findPreviewTimes(start)).filter((time) => time < '12:00');
}

describe('Buffers block slots', () => {
  test('with the default step, the next slot after the booking is 11:00', async () => {
    expect(await findMorningTimes(null)).toEqual(['09:00', '11:00', '11:30']);
  });

  test('with a 15-minute step, the next slot after the booking is 10:45', async () => {
    expect(await findMorningTimes(15)).toEqual(['09:00', '09:15', '10:45', '11:00', '11:15', '11:30', '11:45']);
  });
});
