import type { Session } from '@whichdoor/core/api/auth';
import { startSession } from '@whichdoor/server/auth/sessions';
import { findOrCreateUser } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';

/** Options for Playwright's `browser.newContext`. */
export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};

/** Starts a session for `email` on `server` without a sign-in code. */
export async function createSession(server: { context: ServerContext }, email: string) {
  const { db, clock } = server.context;
  const user = await findOrCreateUser(db, email, clock.now());
  return { token: await startSession(db, user.id, clock.now()), user };
}

/**
 * Returns the `storageState` of a device that renders the app without the preview panel.
 * It is signed in if `session` is given. `previewSettings` overrides dev/preview/settings.ts.
 */
export function buildStorageState(
  server: { url: string },
  {
    session,
    previewSettings,
  }: { session?: Session; previewSettings?: Record<string, boolean> } = {},
) {
  const previewValues = { isPanelHidden: true, ...previewSettings, ...(session && { session }) };
  const localStorage = Object.entries(previewValues).map(([key, value]) => ({
    name: `whichdoor-preview/${key}`,
    value: JSON.stringify(value),
  }));
  // The app discards a session that predates its first run.
  if (session) localStorage.push({ name: 'whichdoor/installation-id', value: 'test-device' });
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}
