import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Workbook } from '../repositories/backup/apiTypes';
import { hasErrorCode } from '../repositories/backup/BackupError';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectServerAccess } from '../store/selectors/syncSelectors';
import { callServer } from '../store/thunks/sessionThunks';

/** Loads the saved workbooks whenever the screen gains focus. `workbooks` is undefined until then. */
export function useWorkbooks() {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectServerAccess);
  const canLoad = useIsFocused() && access === 'available';
  const [result, setResult] = useState<{ workbooks?: Workbook[]; error?: unknown }>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    if (!canLoad) {
      return;
    }
    const controller = new AbortController();
    dispatch(callServer(client => client.listWorkbooks(), { signal: controller.signal })).then(
      workbooks => setResult({ workbooks }),
      (error: unknown) => {
        if (!hasErrorCode(error, 'cancelled')) {
          setResult({ error });
        }
      },
    );
    return () => controller.abort();
  }, [canLoad, dispatch, reloadCount]);

  function reloadWorkbooks() {
    setResult(({ workbooks }) => ({ workbooks }));
    setReloadCount(count => count + 1);
  }

  return { ...result, reloadWorkbooks };
}
