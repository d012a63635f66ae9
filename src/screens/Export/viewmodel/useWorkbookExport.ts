import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportFile } from '../../../device/DeviceServices';
import { StorageFullError } from '../../../device/StorageFullError';
import { useCalendar } from '../../../hooks/useCalendar';
import { useDeviceServices } from '../../../hooks/useDeviceServices';
import { buildWorkbook } from '../../../repositories/export/buildWorkbook';
import { countRows, type SheetContent } from '../../../repositories/export/sheetContent';
import { getWorkbookFileName, WORKBOOK_MIME_TYPE } from '../../../repositories/export/workbookFile';
import { encodeBase64 } from '../../../utils/encodeBase64';
import { waitForPaint } from '../../../utils/waitForPaint';

// React Native's AbortSignal lacks the method of this name.
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('export workbook: aborted');
  }
}

export function useWorkbookExport() {
  const { t } = useTranslation();
  const { files, shareSheet } = useDeviceServices();
  const { today } = useCalendar();
  // The share of rows in the workbook so far; undefined while no export runs.
  const [progressFraction, setProgressFraction] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const abortControllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function writeWorkbook(sheets: SheetContent[], signal: AbortSignal): Promise<ExportFile> {
    const rowCount = countRows(sheets);

    async function renderProgress(completedRowCount: number) {
      setProgressFraction(completedRowCount / Math.max(rowCount, 1));
      await waitForPaint();
      throwIfAborted(signal);
    }

    await renderProgress(0);
    const content = await encodeBase64(await buildWorkbook(sheets, renderProgress));
    return files.writeFile({ name: getWorkbookFileName(today), type: WORKBOOK_MIME_TYPE }, content);
  }

  function getErrorMessage(error: unknown): string {
    if (error instanceof StorageFullError) {
      return t('exportScreen.error.storageFull');
    }
    return t('exportScreen.error.failed', {
      cause: error instanceof Error ? error.message : String(error),
    });
  }

  /** Resolves to the file once the share sheet closes, or to undefined if it never opened. */
  async function exportWorkbook(sheets: SheetContent[]): Promise<ExportFile | undefined> {
    if (abortControllerRef.current) {
      return undefined;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setErrorMessage(undefined);
    try {
      const file = await writeWorkbook(sheets, signal).finally(() =>
        setProgressFraction(undefined),
      );
      throwIfAborted(signal);
      await shareSheet.shareFile(file);
      return file;
    } catch (error) {
      if (!signal.aborted) {
        setErrorMessage(getErrorMessage(error));
      }
      return undefined;
    } finally {
      abortControllerRef.current = undefined;
    }
  }

  return {
    progressFraction,
    errorMessage,
    exportWorkbook,
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}
