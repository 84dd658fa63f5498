import { ApiError } from '@whichdoor/core/api/errors';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { createServer } from '@whichdoor/test/app/server';
import { advanceTime, flushPromises } from '@whichdoor/test/app/time';
import { DAY, MINUTE } from '@whichdoor/test/support/clock';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
});

const getLocalNote = () => phone.localData.notes.get(property.id);
const getConflict = () => phone.localData.noteConflicts.get(property.id);

async function listServerTexts() {
  const { items } = await server.driverApi.listNotes();
  return items.filter((note) => !note.deleted).map((note) => note.text);
}

async function saveOnOtherPhone(text) {
  await advanceTime(MINUTE);
  const otherPhone = await createSignedInPhone(server);
  await otherPhone.saveNote(property, text);
  await advanceTime(MINUTE);
}

describe('queueing', () => {
  test('an offline edit is sent on reconnect', async () => {
    phone.network.setConnected(false);
    await phone.saveNote(property, 'North gate');
    expect(await listServerTexts()).toEqual([]);

    await phone.reconnect();

    expect(await listServerTexts()).toEqual(['North gate']);
    expect(getLocalNote().dirtySince).toBeNull();
  });

  test('an offline edit survives the app being killed', async () => {
    phone.network.setReachable(false);
    await phone.saveNote(property, 'North gate');
    phone.killApp();

    phone.network.setReachable(true);
    await phone.restartApp();

    expect(await listServerTexts()).toEqual(['North gate']);
  });

  test('an edit that cannot be stored is rejected, rolled back and never sent', async () => {
    await phone.saveNote(property, 'North gate');
    phone.storage.isFull = true;

    await expect(phone.saveNote(property, 'South gate')).rejects.toThrow('Free up some space');
    await advanceTime(MINUTE);

    expect(getLocalNote().text).toBe('North gate');
    expect(await listServerTexts()).toEqual(['North gate']);
  });

  test('an edit made while the previous one is in flight is not overwritten', async () => {
    const releaseResponses = phone.network.delayResponses('putNote');
    await phone.saveNote(property, 'First');
    await phone.saveNote(property, 'Second');

    releaseResponses();
    await flushPromises();

    expect(getLocalNote()).toMatchObject({ text: 'Second', dirtySince: null });
    expect(await listServerTexts()).toEqual(['Second']);
  });

  test('a pull does not overwrite an edit made while it was in flight', async () => {
    await phone.saveNote(property, 'First');
    const releaseResponses = phone.network.delayResponses('listNotes');
    phone.account.noteSync.requestPull();
    await flushPromises();
    await phone.saveNote(property, 'Second');

    releaseResponses();
    await flushPromises();

    expect(await listServerTexts()).toEqual(['Second']);
  });

  test('a response lost after the write causes no conflict', async () => {
    phone.network.dropNextResponse('putNote');

    await phone.saveNote(property, 'North gate');
    await advanceTime(MINUTE);

    expect(getLocalNote()).toMatchObject({ text: 'North gate', dirtySince: null });
    expect(getConflict()).toBeUndefined();
  });

  test.each(['not_found', 'internal'])('a note that gets "%s" blocks no other', async (code) => {
    phone.network.setConnected(false);
    phone.network.interceptRequests('putNote', (send, id) =>
      id === property.id ? Promise.reject(new ApiError(code, 'Refused.')) : send(),
    );
    await phone.saveNote(property, 'Refused');
    await phone.saveNote(await server.addMappedProperty(), 'Accepted');

    await phone.reconnect();

    expect(await listServerTexts()).toEqual(['Accepted']);
  });

  test('the text of a permanently refused note is retained as a conflict', async () => {
    phone.network.failRequests('putNote', new ApiError('not_found', 'No longer listed.'));

    await phone.saveNote(property, 'North gate');

    expect(getConflict()).toEqual({ text: 'North gate', reason: 'No longer listed.' });
  });
});

describe('two phones', () => {
  beforeEach(async () => {
    await phone.saveNote(property, 'Original');
    phone.network.setConnected(false);
  });

  test('a newer offline edit wins', async () => {
    await saveOnOtherPhone('Older');
    await phone.saveNote(property, 'Newer');

    await phone.reconnect();

    expect(await listServerTexts()).toEqual(['Newer']);
    expect(getConflict()).toBeUndefined();
  });

  test('an older offline edit loses, and its text is retained as a conflict', async () => {
    await phone.saveNote(property, 'Older');
    await saveOnOtherPhone('Newer');

    await phone.reconnect();

    expect(getLocalNote().text).toBe('Newer');
    expect(getConflict().text).toBe('Older');
  });

  test('an older offline edit does not restore a deleted note', async () => {
    await phone.saveNote(property, 'Older');
    await saveOnOtherPhone('');

    await phone.reconnect();

    expect(await listServerTexts()).toEqual([]);
    expect(getLocalNote().text).toBe('');
  });

  test('an older offline deletion does not remove a newer note', async () => {
    await phone.saveNote(property, '');
    await saveOnOtherPhone('Newer');

    await phone.reconnect();

    expect(await listServerTexts()).toEqual(['Newer']);
  });
});

describe.each([3, -3])('a device clock that is off by %i days', (dayCount) => {
  test('a fresh edit wins', async () => {
    server.shiftDeviceClock(dayCount * DAY);
    await phone.restartApp();
    await saveOnOtherPhone('Older');

    await phone.saveNote(property, 'Newer');

    expect(await listServerTexts()).toEqual(['Newer']);
  });

  test('a fresh edit wins when it is the first request since the clock changed', async () => {
    await saveOnOtherPhone('Older');
    server.shiftDeviceClock(dayCount * DAY);

    await phone.saveNote(property, 'Newer');

    expect(await listServerTexts()).toEqual(['Newer']);
    expect(getConflict()).toBeUndefined();
  });

  test('an offline edit loses to a later one after the clock is corrected', async () => {
    server.shiftDeviceClock(dayCount * DAY);
    await phone.restartApp();
    phone.network.setConnected(false);
    await phone.saveNote(property, 'Older');
    server.shiftDeviceClock(-dayCount * DAY);
    await saveOnOtherPhone('Newer');

    await phone.reconnect();

    expect(await listServerTexts()).toEqual(['Newer']);
  });

  test('an edit made after an offline restart loses to a later one', async () => {
    server.shiftDeviceClock(dayCount * DAY);
    await phone.restartApp();
    phone.network.setConnected(false);
    await phone.restartApp();
    await phone.saveNote(property, 'Older');
    await saveOnOtherPhone('Newer');

    await phone.reconnect();

    expect(await listServerTexts()).toEqual(['Newer']);
  });
});
