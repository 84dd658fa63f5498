import { getErrorMessage } from '@whichdoor/server/logging';
import type { TextMessage } from '@whichdoor/server/messaging/senders';

import { DEMO_LOGINS } from '../demo/logins';
import { DEMO_RES_IDS } from '../demo/res-ids';

const LABEL_WIDTH = 24;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function printStartNotice(): void {
  console.log('Starting the API. The first run also draws the demo maps.');
}

export function printSummary(urlsByLabel: Record<string, string>): void {
  const lines = [
    '',
    'Whichdoor is running. Press Ctrl-C to stop.',
    ...Object.entries(urlsByLabel).map(([label, url]) => formatRow(label, url)),
    '',
    'Test logins (each sign-in code is printed here):',
    ...DEMO_LOGINS.map(({ email, description }) => formatRow(email, description)),
    '',
    'ResIDs:',
    ...DEMO_RES_IDS.map(({ resId, description }) => formatRow(resId, description)),
    '',
  ];
  console.log(lines.join('\n'));
}

export function printMessage({ to, text }: TextMessage): void {
  const [firstLine] = text.split('\n');
  console.log(`To ${to}: ${firstLine}`);
}

/** Prints the message of `error` without a stack trace, and sets a failing exit code. */
export function reportFailure(error: unknown): void {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
