import jsQR from 'jsqr';
import { inflateSync } from 'node:zlib';
import { extractLinks, extractText, getDocumentProxy } from 'unpdf';

// The pdf.js in unpdf needs this global, which Node 20 lacks.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

export function fetchPdf(server, link) {
  return fetch(link.pdfUrl.replace(server.config.publicUrl, server.url));
}

/** Returns the text of each page with single spaces, and the target of each link. */
export async function readPdf(response) {
  const document = await getDocumentProxy(new Uint8Array(await response.arrayBuffer()));
  const pages = (await extractText(document)).text.map((text) => text.replace(/\s+/g, ' '));
  return { document, pages, text: pages.join(' '), links: (await extractLinks(document)).links.flat() };
}

/** The QR code is the longest filled path in the content streams. It has one unit square, and so one moveTo, per dark module. */
async function listDarkModules(document) {
  const pdfText = Buffer.from(await document.getData()).toString('latin1');
  const streams = [...pdfText.matchAll(/\nstream\n(.*?)\nendstream/gs)].map(([, bytes]) =>
    inflateSync(Buffer.from(bytes, 'latin1')).toString('latin1'),
  );
  const paths = streams.flatMap((stream) => stream.split(/^f\*?$/m));
  const [moveOperations] = paths
    .map((path) => [...path.matchAll(/^(\d+) (\d+) m$/gm)])
    .sort((first, second) => second.length - first.length);
  return moveOperations.map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

export async function decodeQrCode(document) {
  const moduleSizePx = 4;
  const imageSizePx = 256;
  const marginPx = 16;
  const pixels = new Uint8ClampedArray(imageSizePx * imageSizePx * 4).fill(255);
  for (const { x, y } of await listDarkModules(document)) {
    for (let rowIndex = 0; rowIndex < moduleSizePx; rowIndex += 1) {
      const pixelIndex = (marginPx + y * moduleSizePx + rowIndex) * imageSizePx + marginPx + x * moduleSizePx;
      pixels.fill(0, pixelIndex * 4, (pixelIndex + moduleSizePx) * 4);
    }
  }
  return jsQR(pixels, imageSizePx, imageSizePx)?.data;
}
