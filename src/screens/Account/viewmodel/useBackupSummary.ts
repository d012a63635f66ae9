import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import type { Summary } from '../../../repositories/backup/apiTypes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectServerAccess } from '../../../store/selectors/syncSelectors';
import { selectCursor } from '../../../store/slices/syncSlice';
import { fetchSummary, watchSummary } from '../../../store/thunks/summaryThunks';

interface SummaryState {
  summary?: Summary;
  /** The device's cursor when `summary` arrived. */
  deviceCursor?: string;
  error?: unknown;
}

/** Keeps the server's summary current while the screen is open. */
export function useBackupSummary(): SummaryState {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectServerAccess);
  const deviceCursor = useAppSelector(selectCursor);
  const [state, setState] = useState<SummaryState>({});

  useEffect(() => {
    if (access === 'signInRequired') {
      setState({});
    }
    if (access !== 'available') {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const showSummary = (summary: Summary) => setState({ summary, deviceCursor });
    const showError = (error: unknown) => {
      if (!signal.aborted) {
        setState({ error });
      }
    };
    // The request reports failures, and also works behind a proxy that blocks the socket.
    dispatch(fetchSummary({ signal })).then(showSummary, showError);
    dispatch(watchSummary(showSummary, signal)).catch(noop);
    return () => controller.abort();
  }, [access, deviceCursor, dispatch]);

  return state;
}
