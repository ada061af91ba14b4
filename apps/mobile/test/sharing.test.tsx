import { endpoints } from '@repo/contracts';
import { screen, waitFor, within } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { Path } from 'react-native-svg';
import { createOpenPoll } from '../../server/test/support/dev-server-polls';
import { createMeetingType, pressButton, renderApp, server, typeText } from './support/render-app';
import { findPreviewTimes, formatLongDate, pressOutputButton } from './support/sharing';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: (_viewTag, _options, callback) => callback('png-base64') },
}));

const OUTPUT_LABELS = ['Copy link', 'Share link', 'QR code', 'Email', 'PDF'];

function renderShareScreen(account, meetingType) {
  return renderApp({ account, path: `/share?meetingTypeId=${meetingType.id}` });
}

async function renderNewTypeShareScreen(settings) {
  const account = await server.createAccount();
  return renderShareScreen(account, await createMeetingType(account, settings));
}

function listEnabledOutputs() {
  return OUTPUT_LABELS.filter((name) => screen.queryByRole('button', { name, disabled: false }));
}

test('the copied link of a secret type opens its page without the secret token', async () => {
  const device = await renderNewTypeShareScreen({ secret: true });

  await pressOutputButton('Copy link');

  await screen.findByText('Link copied');
  expect(device.state.clipboardText).toMatch(/\/s\/[\w-]+$/);
  expect(await (await fetch(device.state.clipboardText)).text()).toContain('Consultation');
});

test('Share link passes the share link to the system share sheet', async () => {
  const device = await renderNewTypeShareScreen();

  await pressOutputButton('Share link');

  await waitFor(() => expect(device.state.sharedUrls).toEqual([expect.stringMatching(/\/s\/[\w-]+$/)]));
});

test('the preview lists only the chosen dates', async () => {
  const monday = server.getNextMondayAt('09:00');
  await renderNewTypeShareScreen();
  await pressButton(/^Dates/);
  if (!screen.queryByRole('button', { name: formatLongDate(monday) })) await pressButton('Next month');
  await pressButton(formatLongDate(monday));

  await pressButton('Show 1 day');

  expect(await screen.findByText('8 free slots')).toBeOnTheScreen();
});

test('a range without a free slot says so and disables every output', async () => {
  await renderNewTypeShareScreen({ minNoticeMin: 20 * 24 * 60 });

  await screen.findByText('No free slots on these dates');

  expect(listEnabledOutputs()).toEqual([]);
});

test('an inactive type says so and disables every output', async () => {
  await renderNewTypeShareScreen({ active: false });

  await screen.findByText('This meeting type is off');

  expect(listEnabledOutputs()).toEqual([]);
});

test('a poll shares its candidates, including one outside the schedule', async () => {
  const account = await server.createAccount({ timeZone: 'Pacific/Honolulu' });
  const { poll, monday } = await createOpenPoll(server, account);

  await renderShareScreen(account, poll);

  expect(await findPreviewTimes(monday)).toEqual(['00:00']);
  expect(listEnabledOutputs()).toEqual(OUTPUT_LABELS);
});

test('a closed poll says so and disables every output', async () => {
  const account = await server.createAccount();
  const { poll } = await createOpenPoll(server, account);
  await account.call(endpoints.closePoll, { params: { id: poll.id } });

  await renderShareScreen(account, poll);

  await screen.findByText('This poll is closed');
  expect(listEnabledOutputs()).toEqual([]);
});

test('"Why is a time missing?" explains the times of the shared type', async () => {
  await renderNewTypeShareScreen();

  await pressButton('Why is a time missing?');

  expect(await screen.findByText('A time is free only when the whole meeting fits.')).toBeOnTheScreen();
});

test('a failed PDF download is shown', async () => {
  const device = await renderNewTypeShareScreen();
  device.shareRemotePdf = () => Promise.reject(new Error('PDF download failed with status=429'));

  await pressOutputButton('PDF');

  expect(await screen.findByText('Couldn’t get the PDF')).toBeOnTheScreen();
});

test('typed addresses and a picked client each get the email with the message', async () => {
  const account = await server.createAccount();
  const addresses = ['ana', 'ben', 'mei'].map(server.createEmailAddress);
  await account.call(endpoints.createClient, { body: { name: 'Mei Tanaka', email: addresses[2] } });
  await renderShareScreen(account, await createMeetingType(account));
  await pressOutputButton('Email');
  await typeText('Email addresses', `${addresses[0].toUpperCase()},\r\n ${addresses[1]}`);
  await pressButton('Add a client');
  await pressButton(/^Mei Tanaka/);
  await typeText('Message', 'Mornings suit me best.');

  await pressButton('Send');

  await screen.findByText('Sent to 3 people');
  for (const address of addresses)
    expect((await server.waitForEmail(address)).text).toContain('Mornings suit me best.');
});

test('an invalid address is named beside the field, and the input stays', async () => {
  await renderNewTypeShareScreen();
  await pressOutputButton('Email');
  await typeText('Email addresses', 'ana@example.com ben@example');

  await pressButton('Send');

  expect(await screen.findByRole('alert', { name: '“ben@example” isn’t an email address.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue('ana@example.com ben@example');
});

describe('the QR code', () => {
  const MODULE_SIZE_PX = 4;
  const IMAGE_SIZE_PX = 256;

  async function findDarkModules() {
    const { d: path } = within(await screen.findByLabelText('QR code of the link')).UNSAFE_getByType(Path).props;
    return [...path.matchAll(/M(\d+) (\d+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
  }

  function decodeModules(darkModules) {
    const pixels = new Uint8ClampedArray(IMAGE_SIZE_PX * IMAGE_SIZE_PX * 4).fill(255);
    for (const { x, y } of darkModules) {
      for (let pixelY = y * MODULE_SIZE_PX; pixelY < (y + 1) * MODULE_SIZE_PX; pixelY += 1) {
        const byteOffset = (pixelY * IMAGE_SIZE_PX + x * MODULE_SIZE_PX) * 4;
        pixels.fill(0, byteOffset, byteOffset + MODULE_SIZE_PX * 4);
      }
    }
    return jsQR(pixels, IMAGE_SIZE_PX, IMAGE_SIZE_PX)?.data;
  }

  async function openProfileQrCode() {
    const account = await server.createAccount();
    return renderApp({ account, path: `/qr-code?url=${encodeURIComponent(account.profileUrl)}&title=Nora%20Quist` });
  }

  test('the drawn code decodes to the link that Copy link gives', async () => {
    const device = await renderNewTypeShareScreen();
    await pressOutputButton('Copy link');
    await screen.findByText('Link copied');

    await pressOutputButton('QR code');

    await screen.findByText('Scan to pick a time');
    expect(decodeModules(await findDarkModules())).toBe(device.state.clipboardText);
  });

  test('the code has a quiet zone of four modules', async () => {
    await openProfileQrCode();

    expect((await findDarkModules())[0]).toEqual({ x: 4, y: 4 });
  });

  test('Share passes the PNG to the share sheet', async () => {
    const device = await openProfileQrCode();

    await pressButton('Share');

    await waitFor(() =>
      expect(device.state.sharedFiles).toEqual([{ fileName: 'nora-quist-qr-code.png', base64: 'png-base64' }]),
    );
  });

  test('Save adds the PNG to the photos', async () => {
    const device = await openProfileQrCode();

    await pressButton('Save');

    await screen.findByText('Saved to your photos');
    expect(device.state.savedPhotos).toEqual(['png-base64']);
  });

  test('a denied photo permission offers the system settings', async () => {
    const device = await openProfileQrCode();
    device.state.canSavePhotos = false;
    await pressButton('Save');

    await pressButton('Open Settings');

    expect(device.state.openedUrls).toEqual(['app-settings:']);
  });

  test('a URL on another origin gets no code', async () => {
    await renderApp({ account: await server.createAccount(), path: '/qr-code?url=https%3A%2F%2Fother.example%2Fpay' });

    await screen.findByText('No QR code for this link');

    expect(screen.queryByLabelText('QR code of the link')).not.toBeOnTheScreen();
  });
});
