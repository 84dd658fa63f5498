import { expect, test, vi } from 'vitest';

import { describeBackends, expectRefusal } from './backends';
import { MINUTE } from '../support/clock';
import { latestCode, otherThan } from '../support/codes';

function createObserver() {
  return {
    onReply: vi.fn(),
    onUnreachable: vi.fn(),
    onSessionEnded: vi.fn(),
    onProRequired: vi.fn(),
  };
}

describeBackends(() => {
  test('the settings are public', async ({ backend }) => {
    expect(await backend.connect(null).getConfig()).toEqual({
      signInMethods: ['email', 'phone'],
      supportEmail: 'support@example.com',
    });
  });

  test.for([
    [{ email: ' Newcomer@Example.com' }, 'newcomer@example.com'],
    [{ phone: '(512) 555-0142' }, '+15125550142'],
  ])('a code signs %j in, once', async ([address, authSubject], { backend }) => {
    const api = backend.connect(null);
    await api.requestCode(address);
    const code = latestCode(backend.inbox);
    const { token, user } = await api.signIn(address, code);

    expect(backend.inbox[0].to).toBe(authSubject);
    expect(user).toMatchObject({ authSubject, role: 'user' });
    expect(await backend.connect(token).getAccount()).toEqual(user);
    await expectRefusal(api.signIn(address, code), 'wrong_code');
  });

  test('a bad address and an expired code are refused', async ({ backend, email }) => {
    const api = backend.connect(null);
    await expectRefusal(api.requestCode({ email: 'nope' }), 'invalid_input');

    await api.requestCode({ email });
    backend.clock.advance(10 * MINUTE);
    await expectRefusal(api.signIn({ email }, latestCode(backend.inbox)), 'wrong_code');
  });

  test('five wrong codes lock the address, and end no session', async ({ backend, email }) => {
    const observer = createObserver();
    const api = backend.connect(null, observer);
    await api.requestCode({ email });
    const code = latestCode(backend.inbox);

    for (let tries = 0; tries < 5; tries++) {
      await expectRefusal(api.signIn({ email }, otherThan(code)), 'wrong_code');
    }
    await expectRefusal(api.signIn({ email }, code), 'too_many_requests');
    expect(observer.onSessionEnded).not.toHaveBeenCalled();
  });

  test("the observer hears the server's time, and that a session has ended", async ({
    backend,
  }) => {
    const observer = createObserver();
    const api = backend.connect((await backend.addUser()).token, observer);

    await api.signOut();
    expect(observer.onReply).toHaveBeenCalledExactlyOnceWith(backend.clock.now());
    await expectRefusal(api.getAccount(), 'not_signed_in');
    expect(observer.onSessionEnded).toHaveBeenCalledOnce();
  });

  test('without Pro, only the account can be managed', async ({ backend, propertyId }) => {
    const observer = createObserver();
    const api = backend.connect((await backend.addUser({ pro: false })).token, observer);

    await expectRefusal(api.getProperty(propertyId), 'pro_required');
    expect(observer.onProRequired).toHaveBeenCalledOnce();
    expect(await api.getEntitlement()).toEqual({ pro: false });
    expect(await api.createChallenge()).toEqual({ challenge: expect.any(String) });
    expect(await api.proveEntitlement({ store: 'app_store', receipt: 'x' })).toEqual({
      pro: false,
    });
    await api.deleteAccount();
  });

  test('a moderator needs no purchase', async ({ backend }) => {
    const moderator = await backend.newClient({ role: 'moderator', pro: false });
    expect(await moderator.getEntitlement()).toEqual({ pro: true });
  });

  test('deleting an account takes its data, and leaves its published map', async (context) => {
    const { backend, email, driver, moderator, propertyId } = context;
    await driver.putFavorite(propertyId);
    await driver.putNote(propertyId, { text: 'Dog', updatedAt: '2026-01-01T00:00:00Z' });
    await driver.submitSurvey({ propertyId, answers: [3, 3, 3, 3, 3, 3] });
    const published = await driver.sendUpload({ propertyId }, await backend.photo());
    const waiting = await driver.sendUpload({ propertyId }, await backend.photo());
    await moderator.approveUpload(published.id, { propertyId });

    await driver.deleteAccount();

    await expectRefusal(driver.getAccount(), 'not_signed_in');
    await expectRefusal(moderator.getUpload(waiting.id), 'not_found');
    const returning = await backend.newClient({ email });
    expect(await returning.listFavorites()).toEqual({ items: [] });
    expect(await returning.listNotes()).toEqual({ items: [] });
    expect(await returning.listUploads()).toEqual({ items: [] });
    expect(await returning.getProperty(propertyId)).toMatchObject({ hasMap: true, surveyCount: 0 });
  });
});
