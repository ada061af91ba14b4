import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = 'apps/mobile';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_SIZE_MB = 8;
const NATIVE_SERVICES_SOURCE = 'src/device/native/create-native-device-services.ts';
const DEV_SOURCE_PATTERN = /(^|\/)(dev\/|test\/|fake-)/;

/** Hermes ships no compiler for Linux on Arm, so there the size is that of the minified JavaScript. */
const canCompileBytecode = process.platform !== 'linux' || !process.arch.startsWith('arm');

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const bytecodeArguments = canCompileBytecode ? [] : ['--no-bytecode'];
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments, ...bytecodeArguments], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
  });
}

function findBundlePath(platform: string): string {
  const directory = join(APP_DIRECTORY, 'dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!fileName) throw new Error(`no bundle in directory=${directory}`);
  return join(directory, fileName);
}

/** Prints the size of the bundle of `platform`, and returns its violations. */
function checkBundle(platform: string): string[] {
  const bundlePath = findBundlePath(platform);
  const sizeMb = statSync(bundlePath).size / 1e6;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} sources, ${ownSources.length} of this project`);

  const violations = ownSources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!ownSources.some((source) => source.endsWith(NATIVE_SERVICES_SOURCE)))
    violations.push(`lacks ${NATIVE_SERVICES_SOURCE}`);
  if (sizeMb > MAX_BUNDLE_SIZE_MB) violations.push(`exceeds ${MAX_BUNDLE_SIZE_MB} MB`);
  return violations.map((violation) => `the ${platform} bundle ${violation}`);
}

exportBundles();
for (const violation of PLATFORMS.flatMap(checkBundle)) {
  console.error(violation);
  process.exitCode = 1;
}
