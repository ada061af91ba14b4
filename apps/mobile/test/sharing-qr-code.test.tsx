import { screen, waitFor, within } from '@testing-library/react-native';
import jsQR from 'jsqr';
import { Path } from 'react-native-svg';
import { createMeetingType, pressButton, renderApp, server } from './support/render-app';
import { pressOutputButton } from './support/sharing';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: (_viewTag, _options, callback) => callback('png-base64') },
}));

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
  const account = await server.createAccount();
  const meetingType = await createMeetingType(account);
  const device = await renderApp({ account, path: `/share?meetingTypeId=${meetingType.id}` });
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

  expect(screen.queryByLabelText('QR code of the link')).toBeNull();
});
