import { useMemo, useRef, useState } from 'react';

export interface SheetState {
  isOpen: boolean;
  close(): void;
  /** Defers action until the sheet is hidden, because iOS presents only one modal at a time. */
  closeAndRun(action: () => void): void;
  runPendingAction(): void;
}

export interface Sheet<Value = void> extends SheetState {
  /** The argument of the last open(). It is kept during the closing animation. */
  value: Value | undefined;
  open(value: Value): void;
}

/** Holds the state of a BottomSheet. The returned functions have stable identities. */
export function useSheet<Value = void>(): Sheet<Value> {
  const [state, setState] = useState<{ isOpen: boolean; value?: Value }>({ isOpen: false });
  const pendingAction = useRef<() => void>(undefined);

  const actions = useMemo(() => {
    const close = () => setState(({ value }) => ({ isOpen: false, value }));
    return {
      close,
      open: (value: Value) => setState({ isOpen: true, value }),
      closeAndRun(action: () => void) {
        pendingAction.current = action;
        close();
      },
      runPendingAction() {
        const action = pendingAction.current;
        pendingAction.current = undefined;
        action?.();
      },
    };
  }, []);

  return useMemo(
    () => ({ ...actions, isOpen: state.isOpen, value: state.value }),
    [actions, state],
  );
}
