import type { Session } from '@whichdoor/core/api/auth';
import { startSession } from '@whichdoor/server/auth/sessions';
import { findOrCreateUser } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';

interface DeviceState {
  session?: Session;
  hasPro?: boolean | null;
  previewSettings?: Record<string, boolean>;
}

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

/** What a completed sign-in leaves in storage. See mobile/src/lib/offline/local-data.ts. */
function buildSignedInEntries(session: Session, hasPro: boolean | null) {
  const profile = { user: session.user, hasPro, clockOffsetMs: 0, supportEmail: null };
  return [
    { name: 'whichdoor-preview/session', value: JSON.stringify(session) },
    { name: 'whichdoor/installation-id', value: 'test-device' },
    { name: `whichdoor/v1-${session.user.id}/profile/value`, value: JSON.stringify(profile) },
  ];
}

/**
 * Returns the `storageState` of a device that renders the app without the preview panel.
 * With `session` it is signed in, and `hasPro` is its last entitlement result (null for none).
 * `previewSettings` overrides the defaults in dev/preview/settings.ts.
 */
export function buildStorageState(
  server: { url: string },
  { session, hasPro = true, previewSettings }: DeviceState = {},
) {
  const settings = { isPanelHidden: true, ...previewSettings };
  const localStorage = Object.entries(settings).map(([name, value]) => ({
    name: `whichdoor-preview/${name}`,
    value: String(value),
  }));
  if (session) localStorage.push(...buildSignedInEntries(session, hasPro));
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}
