import jsQR from 'jsqr';
import { extractLinks, extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

// The pdf.js in unpdf needs these two built-ins, which Node 20 lacks.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };
ArrayBuffer.prototype.transferToFixedLength ??= function copyToLength(byteLength) {
  return this.slice(0, byteLength);
};

export function fetchPdf(server, link) {
  return fetch(link.pdfUrl.replace(server.config.publicUrl, server.url));
}

/** Returns the text of each page with single spaces, and the target of each link. */
export async function readPdf(response) {
  const document = await getDocumentProxy(new Uint8Array(await response.arrayBuffer()));
  const pages = (await extractText(document)).text.map((text) => text.replace(/\s+/g, ' '));
  return { document, pages, text: pages.join(' '), links: (await extractLinks(document)).links.flat() };
}

/** pdf.js encodes a square as a moveTo and three lineTo, each with its x and y, and a closePath. */
const SQUARE_VALUE_COUNT = 13;

/** The QR code is the longest path of the first page, with one unit square per dark module. */
async function listDarkModules(document) {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await (await document.getPage(1)).getOperatorList();
  const paths = argsArray.filter((_, index) => fnArray[index] === OPS.constructPath).map(([, [path]]) => path ?? []);
  const [path] = paths.sort((first, second) => second.length - first.length);
  return Array.from({ length: path.length / SQUARE_VALUE_COUNT }, (_, index) => ({
    x: path[index * SQUARE_VALUE_COUNT + 1],
    y: path[index * SQUARE_VALUE_COUNT + 2],
  }));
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
