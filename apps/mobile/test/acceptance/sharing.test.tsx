import { endpoints } from '@repo/contracts';
import { createTimeFormatter } from '@repo/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { createBooking, createMeetingType, pressButton, renderApp, server, typeText } from '../support/render-app';
import { findPreviewTimes, openShareScreen, pressOutputButton } from '../support/sharing';

describe('Buffers block slots', () => {
  /** Opens Share slots for a 30-minute type with a 10-minute buffer after it, and a booking at 10:00. */
  async function findMorningTimes(slotStepMin) {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account, { durationMin: 30, bufferAfterMin: 10, slotStepMin });
    const start = server.getNextMondayAt('10:00');
    await createBooking(server, meetingType, start);
    await renderApp({ account, path: `/share?meetingTypeId=${meetingType.id}` });
    return (await findPreviewTimes(start)).filter((time) => time < '12:00');
  }

  test('with the default step, the next slot after the booking is 11:00', async () => {
    expect(await findMorningTimes(null)).toEqual(['09:00', '11:00', '11:30']);
  });

  test('with a 15-minute step, the next slot after the booking is 10:45', async () => {
    expect(await findMorningTimes(15)).toEqual(['09:00', '09:15', '10:45', '11:00', '11:15', '11:30', '11:45']);
  });
});

describe('Global schedule', () => {
  test('closing Friday removes the Friday slots of both meeting types that use it', async () => {
    const account = await server.createAccount();
    const meetingTypes = [await createMeetingType(account), await createMeetingType(account, { name: 'Review' })];
    await renderApp({ account, path: '/availability' });
    await screen.findByText(/Used by 2 meeting types/);
    openShareScreen(meetingTypes[0]);
    await screen.findAllByLabelText(/^Friday/);
    await pressButton('Close');

    await pressButton(/^Global schedule/);
    fireEvent(await screen.findByLabelText('Friday'), 'valueChange', false);
    await pressButton('Save');
    await screen.findByText('Mon – Thu');

    for (const meetingType of meetingTypes) {
      openShareScreen(meetingType);
      await waitFor(async () => {
        expect(await findPreviewTimes(server.getNextMondayAt('00:00'))).toHaveLength(8);
        expect(screen.queryAllByLabelText(/^Friday/).length).toBe(0);
      });
      await pressButton('Close');
    }
  });
});

describe('Reverse calendar', () => {
  test('after a sync, slots that overlap a busy event from 14:00 to 15:00 disappear from Share slots', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account);
    const monday = server.getNextMondayAt('00:00');
    await renderApp({ account, path: '/availability' });
    await screen.findByText('Global schedule');
    openShareScreen(meetingType);
    expect(await findPreviewTimes(monday)).toContain('14:00');
    await pressButton('Close');

    await pressButton(/^Reverse calendar/);
    await pressButton('Add calendar');
    await typeText('Calendar address', 'https://calendar.example.com/daily.ics');
    await pressButton('Add');
    await pressButton('Sync now');
    await screen.findByRole('button', { name: 'Sync now', busy: false });
    openShareScreen(meetingType);

    await waitFor(async () =>
      expect(await findPreviewTimes(monday)).toEqual(['09:00', '10:00', '11:00', '12:00', '13:00', '15:00', '16:00']),
    );
  });
});

describe('PDF export', () => {
  function readPdfText(url) {
    return String(
      execFileSync(process.execPath, ['--import', 'tsx', require.resolve('../support/print-pdf-text'), url]),
    );
  }

  test('the share sheet gets a PDF that lists the dates and times in the chosen zone', async () => {
    const account = await server.createAccount();
    const meetingType = await createMeetingType(account, { durationMin: 240 });
    const monday = createTimeFormatter({ timeZone: 'UTC' }).formatDay(
      Date.parse(server.getNextMondayAt('09:00')),
      'dayMonthYear',
    );
    const device = await renderApp({ account, path: `/share?meetingTypeId=${meetingType.id}` });
    await pressButton(/^Show times in/);
    await typeText('City or country', 'Kolkata');
    await pressButton(/^Kolkata/);

    await pressOutputButton('PDF');

    await waitFor(() => expect(device.state.sharedFiles).toHaveLength(1));
    const [{ url, fileName }] = device.state.sharedFiles;
    const text = readPdfText(url);
    expect(fileName).toMatch(/^consultation-times-[\d-]+\.pdf$/);
    expect(text).toContain('Kolkata (GMT+5:30)');
    expect(text).toContain(`Monday ${monday} 14:30 18:30`);
  });
});

describe('Secret type', () => {
  async function fetchPageText(url) {
    return (await fetch(url)).text();
  }

  test('a type that is made secret leaves the public profile, and its token link opens it', async () => {
    const account = await server.createAccount();
    await createMeetingType(account, { name: 'Intro call' });
    const { id } = await createMeetingType(account, { name: 'Board review' });
    const device = await renderApp({ account, path: `/meeting-types/${id}/edit` });

    fireEvent(await screen.findByLabelText('Secret'), 'valueChange', true);
    await pressButton('Save');
    await pressButton('Copy link');

    await screen.findByText('Link copied');
    const profileText = await fetchPageText(account.profileUrl);
    expect(profileText).toContain('Intro call');
    expect(profileText).not.toContain('Board review');
    expect(await fetchPageText(device.state.clipboardText)).toContain('Board review');
  });

  test('after "Regenerate link" the old link is not found and the new one opens', async () => {
    const account = await server.createAccount();
    const { id, url: oldUrl } = await createMeetingType(account, { name: 'Board review', secret: true });
    const device = await renderApp({ account, path: `/meeting-types/${id}/edit` });

    await pressButton('Regenerate link');

    await screen.findByText('New link ready');
    const { url: newUrl } = await account.call(endpoints.getMeetingType, { params: { id } });
    expect(device.state.confirmations).toMatchObject([{ title: 'Regenerate the secret link?' }]);
    expect(await fetchPageText(oldUrl)).toContain('Page not found');
    expect(await fetchPageText(newUrl)).toContain('Board review');
  });
});
