import { parseInput } from '@whichdoor/core/api/errors';
import { favoriteInputSchema } from '@whichdoor/core/api/favorites';
import { noteDeletionSchema, noteInputSchema, noteSchema } from '@whichdoor/core/api/notes';
import { isVisibleTo } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { FAVORITES_PER_PAGE, MAX_FAVORITES } from '@whichdoor/core/limits';
import { clampStamp, writeWins } from '@whichdoor/core/stamps';

import { presentProperty, requireProperty } from './catalogue';
import { newestFirst, newId, pageAfter, timeNow } from './state';

export function savedCalls({ state, user }) {
  const own = (rows) => rows.filter(({ userId }) => userId === user.id);
  const findOwn = (rows, propertyId) => own(rows).find((row) => row.propertyId === propertyId);

  function presentFavorite({ propertyId, addedAt, lastOpenedAt }) {
    const property = presentProperty(state, requireProperty(state, propertyId), user);
    return { ...property, addedAt, lastOpenedAt };
  }

  function writeNote(propertyId, write) {
    requireProperty(state, propertyId);
    const stamp = clampStamp(write.updatedAt, state.clock.now());
    const change = { ...write, updatedAt: stamp.toISOString() };
    const stored = findOwn(state.notes, propertyId);
    if (!stored) state.notes.push({ id: newId(), userId: user.id, propertyId, ...change });
    else if (writeWins(stamp, new Date(stored.updatedAt))) Object.assign(stored, change);
    return noteSchema.parse(findOwn(state.notes, propertyId));
  }

  return {
    listFavorites(cursor) {
      const favorites = newestFirst(own(state.favorites), 'lastOpenedAt').map(presentFavorite);
      return pageAfter(cursor, favorites, FAVORITES_PER_PAGE, (row) => isVisibleTo(user, row));
    },

    putFavorite(propertyId, input = {}) {
      requireProperty(state, propertyId, user);
      const given = parseInput(favoriteInputSchema, input).lastOpenedAt;
      const lastOpenedAt = clampStamp(given, state.clock.now()).toISOString();
      const stored = findOwn(state.favorites, propertyId);
      if (stored) {
        if (lastOpenedAt > stored.lastOpenedAt) stored.lastOpenedAt = lastOpenedAt;
        return;
      }
      if (own(state.favorites).length >= MAX_FAVORITES) throw refusal('favoritesFull');
      state.favorites.push({ userId: user.id, propertyId, addedAt: timeNow(state), lastOpenedAt });
    },

    deleteFavorite(propertyId) {
      const stored = findOwn(state.favorites, propertyId);
      state.favorites = state.favorites.filter((favorite) => favorite !== stored);
    },

    listNotes: () => ({
      items: newestFirst(own(state.notes), 'updatedAt').map((note) => noteSchema.parse(note)),
    }),

    putNote: (propertyId, note) =>
      writeNote(propertyId, { ...parseInput(noteInputSchema, note), deleted: false }),

    deleteNote(propertyId, updatedAt) {
      const deletion = parseInput(noteDeletionSchema, { updatedAt });
      return writeNote(propertyId, { ...deletion, text: '', deleted: true });
    },
  };
}
