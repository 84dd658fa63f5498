import { SIGN_IN_CODE_LENGTH } from '@whichdoor/core/limits';

import type { Services } from '@/device/services';

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface SentCode {
  to: string;
  code: string;
}

export async function fetchLatestCode(apiUrl: string): Promise<SentCode | null> {
  const response = await fetch(`${apiUrl}/dev/inbox`);
  const { items }: { items: { to: string; text: string }[] } = await response.json();
  const [message] = items;
  const code = message?.text.match(CODE_PATTERN)?.[0];
  return message && code ? { to: message.to, code } : null;
}

/** Runs the real sign-in flow for `email` and stores the session where the app restores it. */
export async function signInWithInboxCode(services: Services, email: string): Promise<void> {
  const api = services.connectApi(null);
  await api.requestCode({ email });
  const sentCode = await fetchLatestCode(services.apiUrl);
  if (!sentCode) throw new Error(`The dev inbox has no sign-in code for ${email}.`);
  const session = await api.signIn({ email }, sentCode.code);
  await services.secureStorage.writeSession(JSON.stringify(session));
}
