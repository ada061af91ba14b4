/** Far above any link of the server, and below the 2,331 bytes that a QR code holds. */
const MAX_URL_LENGTH = 500;

/** Tells whether `url` is a page on the same public origin as `profileUrl`, which is `<publicUrl>/<handle>`. */
export function isOwnPublicUrl(url: string, profileUrl: string): boolean {
  const publicUrlPrefix = profileUrl.slice(0, profileUrl.lastIndexOf('/') + 1);
  // A scanner may read the text after whitespace as a second link, so only printable ASCII is accepted.
  return url.startsWith(publicUrlPrefix) && url.length <= MAX_URL_LENGTH && /^[!-~]+$/.test(url);
}
