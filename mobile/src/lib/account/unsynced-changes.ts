import { formatCount } from '../format';
import type { LocalData } from '../offline/local-data';

/** Describes what a sign-out would discard, for example ["2 notes", "1 map photo"]. */
export function describeUnsyncedChanges(localData: LocalData): string[] {
  const { notes, noteDrafts, favorites, queuedUploads, uploadDraft, surveyDrafts } = localData;
  const dirtyNotes = notes.entries().filter(([, note]) => note.dirtySince);
  const noteIds = new Set([...dirtyNotes, ...noteDrafts.entries()].map(([id]) => id));
  const dirtyFavorites = favorites
    .entries()
    .filter(([, { dirtyField }]) => dirtyField === 'isFavorite');
  const draftPhotoCount = uploadDraft.get().photo ? 1 : 0;

  const counts: [number, string][] = [
    [noteIds.size, 'note'],
    [queuedUploads.entries().length + draftPhotoCount, 'map photo'],
    [dirtyFavorites.length, 'star'],
    [surveyDrafts.entries().length, 'survey'],
  ];
  return counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun));
}
