import { sum } from 'd3-array';
import { useEffect, useState } from 'react';
import type { MetricHistory } from '../../../analytics/history';
import { searchHistories } from '../../../analytics/timeline/searchHistories';
import { useBackPress } from '../../../hooks/useBackPress';
import { scheduleSteps } from '../../../utils/steps';

const DEBOUNCE_DELAY_MS = 150;

export interface SearchResult {
  query: string;
  /** Each holds only its matching entries. */
  histories: MetricHistory[];
  entryCount: number;
}

/** Searches in time slices. The previous result stays until the next one is complete. */
export function useJournalSearch(histories: MetricHistory[]) {
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [result, setResult] = useState<SearchResult>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  useEffect(() => {
    if (query === '') {
      setResult(undefined);
      return undefined;
    }
    return scheduleSteps(searchHistories(histories, query), matches =>
      setResult({
        query,
        histories: matches,
        entryCount: sum(matches, ({ entries }) => entries.length),
      }),
    );
  }, [histories, query]);

  function closeSearch() {
    setIsOpen(false);
    setText('');
    setQuery('');
  }

  useBackPress(isOpen ? closeSearch : undefined);

  return {
    isOpen,
    text,
    setText,
    result,
    isPending: text.trim() !== '' && text.trim() !== result?.query,
    toggleSearch: () => (isOpen ? closeSearch() : setIsOpen(true)),
  };
}
