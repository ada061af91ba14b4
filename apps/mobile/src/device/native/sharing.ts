import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import BlobUtil from 'react-native-blob-util';

// Files stay in the cache directory after sharing, because on Android the receiving app reads them later.

/** Longer than the 30 s that the server allows itself for a PDF. */
const DOWNLOAD_TIMEOUT_MS = 40_000;

function buildCachePath(fileName: string): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

/** An error response is an HTML page, which the library saves like any other body. */
async function downloadFile(url: string, fileName: string): Promise<string> {
  const path = buildCachePath(fileName);
  try {
    const response = await BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS }).fetch('GET', url);
    const { status } = response.info();
    if (status !== 200) throw new Error(`download failed with status=${status}`);
    return `file://${path}`;
  } catch (error) {
    if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
    throw error;
  }
}

async function writeBase64File(base64: string, fileName: string): Promise<string> {
  const path = buildCachePath(fileName);
  await BlobUtil.fs.writeFile(path, base64, 'base64');
  return `file://${path}`;
}

export async function shareUrl(url: string): Promise<void> {
  // Android ignores `url`, and iOS shows a link preview only for it.
  await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
}

export async function shareRemotePdf(url: string, fileName: string): Promise<void> {
  await shareAsync(await downloadFile(url, fileName), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function sharePng(base64: string, fileName: string): Promise<void> {
  await shareAsync(await writeBase64File(base64, fileName), { mimeType: 'image/png', UTI: 'public.png' });
}

export async function savePngToPhotos(base64: string, fileName: string): Promise<'saved' | 'denied'> {
  const isWriteOnly = true;
  const { granted } = await MediaLibrary.requestPermissionsAsync(isWriteOnly, []);
  if (!granted) return 'denied';
  await MediaLibrary.Asset.create(await writeBase64File(base64, fileName));
  return 'saved';
}
