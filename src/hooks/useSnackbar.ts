import noop from 'lodash/noop';
import { createContext, useContext } from 'react';

export interface SnackbarMessage {
  text: string;
  onUndo?(): void;
}

export interface SnackbarActions {
  showSnackbar(message: SnackbarMessage): void;
  dismissSnackbar(): void;
}

export const SnackbarActionsContext = createContext<SnackbarActions>({
  showSnackbar: noop,
  dismissSnackbar: noop,
});

export function useSnackbar(): SnackbarActions {
  return useContext(SnackbarActionsContext);
}
