import { createTimeFormatter } from '@repo/time';
import { waitFor } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { createMeetingType, pressButton, renderApp, server, typeText } from '../support/render-app';
import { pressOutputButton } from '../support/sharing';

function readPdfText(url) {
  return String(execFileSync(process.execPath, ['--import', 'tsx', require.resolve('../support/print-pdf-text'), url]));
}

describe('PDF export', () => {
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
