import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { describeBackends, expectRefusal, readIds } from './backends';
import { DAY, HOUR, MINUTE } from '../support/clock';

const stampAt = ({ clock }, offset = 0) => new Date(clock.now().getTime() + offset).toISOString();

describeBackends(() => {
  describe('favorites', () => {
    test('hold whole properties, for their owner alone', async (context) => {
      const { backend, driver, colleague, propertyId } = context;
      await backend.addMap(propertyId, { pins: [{ x: 0.5, y: 0.5, building: '12' }] });
      await driver.putFavorite(propertyId);
      await driver.putFavorite(propertyId);
      await colleague.deleteFavorite(propertyId);

      const times = { addedAt: stampAt(backend), lastOpenedAt: stampAt(backend) };
      const favorite = { ...(await driver.getProperty(propertyId)), ...times };
      expect(await driver.listFavorites()).toEqual({ items: [favorite] });
      expect(await colleague.listFavorites()).toEqual({ items: [] });
    });

    test('last opened moves neither back nor into the future', async (context) => {
      const { backend, driver, propertyId } = context;
      for (const offset of [-HOUR, DAY, -DAY]) {
        await driver.putFavorite(propertyId, { lastOpenedAt: stampAt(backend, offset) });
      }
      expect((await driver.listFavorites()).items[0].lastOpenedAt).toBe(stampAt(backend));
    });

    test('come in pages, last opened first', async ({ backend, driver }) => {
      const ids = [];
      for (let age = 101; age > 0; age--) {
        ids.unshift(await backend.addProperty());
        await driver.putFavorite(ids[0], { lastOpenedAt: stampAt(backend, -age * MINUTE) });
      }
      expect((await driver.listFavorites()).items).toHaveLength(100);
      expect(await readIds(driver.listFavorites)).toEqual(ids);
    });

    test('a hidden one is left out until it is back, and can be removed', async (context) => {
      const { driver, moderator, propertyId } = context;
      const setStatus = (status) => moderator.updateProperty(propertyId, { status });
      await driver.putFavorite(propertyId);

      await setStatus('hidden');
      expect(await readIds(driver.listFavorites)).toEqual([]);
      await expectRefusal(driver.putFavorite(propertyId), 'not_found');
      await setStatus('active');
      expect(await readIds(driver.listFavorites)).toEqual([propertyId]);

      await setStatus('hidden');
      await driver.deleteFavorite(propertyId);
      await driver.deleteFavorite(propertyId);
      await setStatus('active');
      expect(await readIds(driver.listFavorites)).toEqual([]);
    });
  });

  describe('notes', () => {
    function writer({ backend, driver, propertyId }) {
      return (text, offset) =>
        driver.putNote(propertyId, { text, updatedAt: stampAt(backend, offset) });
    }

    test('are kept as typed, and nobody else sees or deletes them', async (context) => {
      const { backend, driver, colleague, moderator, propertyId } = context;
      const note = await writer(context)('  Gate <b>4</b>\n');
      for (const other of [colleague, moderator]) {
        expect(await other.listNotes()).toEqual({ items: [] });
        await other.deleteNote(propertyId, stampAt(backend));
      }
      expect(note).toMatchObject({ propertyId, text: '  Gate <b>4</b>\n', deleted: false });
      expect(await driver.listNotes()).toEqual({ items: [note] });
    });

    test('hold 2,000 characters, an emoji being one', async (context) => {
      const write = writer(context);
      expect((await write('📦'.repeat(2000))).text).toBe('📦'.repeat(2000));
      await expectRefusal(write('a'.repeat(2001)), 'invalid_input');
      await expectRefusal(write(' '), 'invalid_input');
    });

    test('an older edit or deletion loses, and is answered with the winner', async (context) => {
      const { backend, driver, propertyId } = context;
      const write = writer(context);
      const newer = await write('Newer', -MINUTE);
      expect(await write('Older', -HOUR)).toEqual(newer);
      expect(await driver.deleteNote(propertyId, stampAt(backend, -HOUR))).toEqual(newer);
    });

    test('a deletion outranks an old edit, even one that arrives later', async (context) => {
      const { backend, driver, propertyId } = context;
      const write = writer(context);
      const deletion = await driver.deleteNote(propertyId, stampAt(backend, -MINUTE));

      expect(deletion).toMatchObject({ text: '', deleted: true });
      expect(await driver.deleteNote(propertyId, deletion.updatedAt)).toEqual(deletion);
      expect(await write('Typed offline', -HOUR)).toEqual(deletion);
      expect(await driver.listNotes()).toEqual({ items: [deletion] });
      expect(await write('Fresh')).toMatchObject({ text: 'Fresh', deleted: false });
    });

    test('a stamp from the future cannot lock a note', async (context) => {
      const write = writer(context);
      const updatedAt = stampAt(context.backend);
      expect(await write('Fast clock', 3 * DAY)).toMatchObject({ text: 'Fast clock', updatedAt });
      context.backend.clock.advance(MINUTE);
      expect((await write('Right clock')).text).toBe('Right clock');
    });

    test('a hidden property takes writes, and an unknown one does not', async (context) => {
      const { backend, driver, moderator, propertyId } = context;
      await moderator.updateProperty(propertyId, { status: 'hidden' });
      expect((await writer(context)('Queued')).text).toBe('Queued');
      expect((await driver.deleteNote(propertyId, stampAt(backend))).deleted).toBe(true);
      await expectRefusal(writer({ ...context, propertyId: randomUUID() })('Lost'), 'not_found');
    });
  });
});
