import { useEffect, useRef } from 'react';
import { useDiscardGuard } from './useDiscardGuard';
import { useSnackbar } from './useSnackbar';

/** Guards an editor against discarded changes and against a second press while it closes. */
export function useEditorExit(hasChanges: boolean) {
  const guard = useDiscardGuard(hasChanges);
  const { dismissSnackbar } = useSnackbar();
  const hasExitedRef = useRef(false);

  // An Undo from the previous screen could change the records that the editor has read.
  useEffect(dismissSnackbar, [dismissSnackbar]);

  return {
    guard,
    hasExited: () => hasExitedRef.current,
    exitEditor(navigate: () => void) {
      hasExitedRef.current = true;
      guard.allowRemoval();
      navigate();
    },
  };
}
