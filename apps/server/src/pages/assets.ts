import { LIGHT_COLORS } from '@repo/design-tokens';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { App } from '../http/app';

export const FONT_PATH = '/assets/inter-latin.woff2';
export const FAVICON_PATH = '/assets/favicon.svg';

const CACHE_CONTROL = 'public, max-age=2592000';

export function readPackageFile(specifier: string): Buffer<ArrayBuffer> {
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

export function registerAssets(app: App): void {
  const font = readPackageFile('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
  const favicon = readPackageFile('lucide-static/icons/calendar-check.svg')
    .toString()
    .replace('currentColor', LIGHT_COLORS.accent);
  app.get(FONT_PATH, (http) => http.body(font, 200, { 'Content-Type': 'font/woff2', 'Cache-Control': CACHE_CONTROL }));
  app.get(FAVICON_PATH, (http) =>
    http.body(favicon, 200, { 'Content-Type': 'image/svg+xml', 'Cache-Control': CACHE_CONTROL }),
  );
}
