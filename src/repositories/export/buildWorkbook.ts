import chunk from 'lodash/chunk';
import { utils, writeXLSX } from 'xlsx';
import { createSheetNames } from './sheetNames';
import type { SheetContent } from './sheetContent';
import { appendEntryRows, createWorksheet } from './worksheet';

/** buildWorkbook awaits it between steps, so the caller can render a frame. */
type ProgressListener = (completedRowCount: number) => Promise<void>;

const ROWS_PER_STEP = 2000;

/**
 * Returns the content of the .xlsx file. The last onProgress call reports every row; xlsx then
 * serializes the workbook in one synchronous call, which takes most of the time.
 */
export async function buildWorkbook(
  sheets: SheetContent[],
  onProgress?: ProgressListener,
): Promise<ArrayBuffer> {
  const workbook = utils.book_new();
  const sheetNames = createSheetNames(sheets.map(({ metric }) => metric.name));
  let completedRowCount = 0;
  let reportedRowCount = 0;

  for (const [index, { metric, entries }] of sheets.entries()) {
    const worksheet = createWorksheet();
    for (const batch of chunk(entries, ROWS_PER_STEP)) {
      if (completedRowCount - reportedRowCount >= ROWS_PER_STEP) {
        reportedRowCount = completedRowCount;
        await onProgress?.(completedRowCount);
      }
      appendEntryRows(worksheet, metric, batch);
      completedRowCount += batch.length;
    }
    utils.book_append_sheet(workbook, worksheet, sheetNames[index]);
  }
  await onProgress?.(completedRowCount);

  // 'buffer' is the only output type that xlsx does not convert through a string, byte by byte.
  // Without bookSST, it types text cells as formula results.
  const bytes: Uint8Array = writeXLSX(workbook, {
    type: 'buffer',
    compression: true,
    bookSST: true,
  });
  return new Uint8Array(bytes).buffer;
}
