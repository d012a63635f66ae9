import chunk from 'lodash/chunk';
import { utils, writeXLSX } from 'xlsx';
import type { EntryList } from '../../models/entryList';
import type { Metric } from '../../models/metric';
import { createSheetNames } from './sheetNames';
import { appendEntryRows, createWorksheet } from './worksheet';

export interface SheetContent {
  metric: Metric;
  entries: EntryList;
}

/** buildWorkbook awaits it between steps, so the caller can render a frame. */
export type ProgressListener = (completedRowCount: number) => Promise<void>;

const ROWS_PER_STEP = 5000;

/**
 * Returns the .xlsx file as base64. After the last onProgress call, xlsx serializes the whole
 * workbook in one synchronous call, which takes most of the time.
 */
export async function buildWorkbook(
  sheets: SheetContent[],
  onProgress?: ProgressListener,
): Promise<string> {
  const workbook = utils.book_new();
  const sheetNames = createSheetNames(sheets.map(({ metric }) => metric.name));
  let completedRowCount = 0;

  for (const [index, { metric, entries }] of sheets.entries()) {
    const worksheet = createWorksheet();
    for (const stepEntries of chunk(entries, ROWS_PER_STEP)) {
      appendEntryRows(worksheet, metric, stepEntries);
      completedRowCount += stepEntries.length;
      await onProgress?.(completedRowCount);
    }
    utils.book_append_sheet(workbook, worksheet, sheetNames[index]);
  }

  // bookSST: without a shared string table, xlsx types text cells as formula results.
  return writeXLSX(workbook, { type: 'base64', compression: true, bookSST: true });
}
