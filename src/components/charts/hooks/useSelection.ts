import { useCallback, useState } from 'react';

/** Holds the selected element of source. The selection is cleared when source changes. */
export function useSelection<Selection>(
  source: unknown,
): [Selection | undefined, (selection?: Selection) => void] {
  const [state, setState] = useState<{ source: unknown; selection?: Selection }>({ source });
  const setSelection = useCallback(
    (selection?: Selection) => setState({ source, selection }),
    [source],
  );
  return [state.source === source ? state.selection : undefined, setSelection];
}
