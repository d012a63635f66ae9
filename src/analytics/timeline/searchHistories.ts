import type { Entry } from '../../models/entry';
import type { EntryList } from '../../models/entryList';
import { normalizeSearchText } from '../../utils/searchText';
import type { Steps } from '../../utils/steps';
import type { MetricHistory } from '../history';

const ENTRIES_PER_STEP = 100;

export function listSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/);
}

function hasTermsInNote({ note }: Entry, terms: string[]): boolean {
  if (note === undefined) {
    return false;
  }
  const text = normalizeSearchText(note);
  return terms.every(term => text.includes(term));
}

function* searchNotes(entries: EntryList, terms: string[]): Steps<EntryList> {
  const matches: Entry[] = [];
  for (let startIndex = 0; startIndex < entries.length; startIndex += ENTRIES_PER_STEP) {
    const batch = entries.slice(startIndex, startIndex + ENTRIES_PER_STEP);
    matches.push(...batch.filter(entry => hasTermsInNote(entry, terms)));
    yield;
  }
  return matches;
}

/** Keeps the entries that have each word of query in their note or in their metric's name. */
export function* searchHistories(
  histories: MetricHistory[],
  query: string,
): Steps<MetricHistory[]> {
  const terms = listSearchTerms(query);
  const results: MetricHistory[] = [];
  for (const history of histories) {
    const name = normalizeSearchText(history.metric.name);
    const noteTerms = terms.filter(term => !name.includes(term));
    const entries =
      noteTerms.length === 0 ? history.entries : yield* searchNotes(history.entries, noteTerms);
    results.push({ ...history, entries });
  }
  return results;
}
