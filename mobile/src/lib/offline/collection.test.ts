import { createFakeStorage } from '@whichdoor/test/app/fake-storage';
import fc from 'fast-check';
import { z } from 'zod';

import { openCollection } from './collection';

function openNumbers(storage, signal = new AbortController().signal) {
  return openCollection({ storage, keyPrefix: 'numbers/', schema: z.number(), signal });
}

test.each(['', '{"trunc', '"text"', 'null'])('the corrupt entry %j is skipped', async (json) => {
  const storage = createFakeStorage();
  storage.entries.set('numbers/corrupt', json).set('numbers/valid', '7');

  const collection = await openNumbers(storage);

  expect(collection.entries()).toEqual([['valid', 7]]);
});

test('a write is ignored after the signal aborts', async () => {
  const storage = createFakeStorage();
  const controller = new AbortController();
  const collection = await openNumbers(storage, controller.signal);

  controller.abort();
  await collection.set('a', 1);

  expect(storage.entries.size).toBe(0);
});

describe('concurrent writes of which some fail', () => {
  const writesArbitrary = fc.array(
    fc.record({ id: fc.constantFrom('a', 'b'), value: fc.nat(2), fails: fc.boolean() }),
    { minLength: 1 },
  );

  async function runWrites(writes) {
    const storage = createFakeStorage();
    const { multiSet } = storage;
    const failures = writes.map(({ fails }) => fails);
    storage.multiSet = (pairs) => {
      storage.isFull = failures.shift();
      return multiSet(pairs);
    };
    const collection = await openNumbers(storage);
    const results = await Promise.allSettled(
      writes.map(({ id, value }) => collection.set(id, value)),
    );
    return { collection, results, reopened: await openNumbers(storage) };
  }

  test('leave memory equal to storage', async () => {
    const invariant = fc.asyncProperty(writesArbitrary, async (writes) => {
      const { collection, reopened } = await runWrites(writes);
      expect(collection.store.getState()).toEqual(reopened.store.getState());
    });
    await fc.assert(invariant, { seed: 1, numRuns: 300 });
  });

  test('acknowledge the last write only if it is stored', async () => {
    const invariant = fc.asyncProperty(writesArbitrary, async (writes) => {
      const { results, reopened } = await runWrites(writes);
      fc.pre(results.at(-1).status === 'fulfilled');
      expect(reopened.get(writes.at(-1).id)).toBe(writes.at(-1).value);
    });
    await fc.assert(invariant, { seed: 1, numRuns: 300 });
  });
});
