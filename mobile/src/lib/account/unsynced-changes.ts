import { formatCount } from '../format';
import type { LocalData } from '../offline/local-data';

function countUnsyncedNotes({ notes, noteDrafts, noteConflicts }: LocalData): number {
  const entries = [
    ...notes.entries().filter(([, note]) => note.dirtySince),
    ...noteDrafts.entries(),
    ...noteConflicts.entries().filter(([, conflict]) => conflict.text),
  ];
  return new Set(entries.map(([propertyId]) => propertyId)).size;
}

/** Describes what a sign-out would discard, for example ["2 notes", "1 map photo"]. */
export function describeUnsyncedChanges(localData: LocalData): string[] {
  const { favorites, queuedUploads, uploadDraft, surveyDrafts } = localData;
  const dirtyFavorites = favorites
    .entries()
    .filter(([, { dirtyField }]) => dirtyField === 'isFavorite');
  const draftPhotoCount = uploadDraft.get().photo ? 1 : 0;

  const counts: [number, string][] = [
    [countUnsyncedNotes(localData), 'note'],
    [queuedUploads.entries().length + draftPhotoCount, 'map photo'],
    [dirtyFavorites.length, 'star'],
    [surveyDrafts.entries().length, 'survey'],
  ];
  return counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun));
}
