import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

/** Relative to the page's origin, so that one export works with a server on any port. */
export const API_PATH = '/api';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const PREVIEW_PROJECT_DIRECTORY = new URL('../../../dev', import.meta.url);

/** Writes a production build of the browser preview to `outputDirectory`, an absolute path. */
export async function exportWebApp(outputDirectory: string) {
  const args = [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, args, {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: API_PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
