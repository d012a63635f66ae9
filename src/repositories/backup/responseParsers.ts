import { forEachBatch } from '../../utils/forEachBatch';
import type { Schemas, Summary, Workbook } from './apiTypes';
import { BackupError } from './BackupError';
import {
  isChartConfigRecord,
  isEntryRecord,
  isId,
  isMetricRecord,
  isTimestamp,
} from './recordGuards';
import {
  hasShape,
  isArrayOf,
  isEither,
  isNumber,
  isOneOf,
  isString,
  type Guard,
} from './typeGuards';

const ENTRIES_PER_STEP = 2500;

const isSavedAt = isEither(isTimestamp, isOneOf([null]));

export const isErrorBody = hasShape<Schemas['Error']>({
  // A newer server can send a code that this release does not know; its message still applies.
  code: (value): value is Schemas['ErrorCode'] => isString(value),
  message: isString,
});

export const isSession = hasShape<Schemas['Session']>({
  token: isString,
  userId: isId,
  email: isString,
});

export const isSaveResponse = hasShape<Schemas['SaveResponse']>({
  savedAt: isTimestamp,
  cursor: isString,
});

export const isSummary = hasShape<Summary>({
  savedAt: isSavedAt,
  cursor: isString,
  metricCount: isNumber,
  entryCount: isNumber,
});

export const isWorkbook = hasShape<Workbook>({
  id: isId,
  name: isString,
  sizeBytes: isNumber,
  createdAt: isTimestamp,
});

export const isWorkbookList = hasShape<Schemas['WorkbookList']>({
  workbooks: isArrayOf(isWorkbook),
});

const isRecordsEnvelope = hasShape<Schemas['SyncResponse']>({
  metrics: isArrayOf(isMetricRecord),
  entries: Array.isArray,
  chartConfigs: isArrayOf(isChartConfigRecord),
  savedAt: isSavedAt,
  cursor: isString,
});

export function parseResponse<T>(body: unknown, isExpectedType: Guard<T>): T {
  if (!isExpectedType(body)) {
    throw new BackupError('malformed_response');
  }
  return body;
}

/** Parses a SyncResponse, or a RestoreResponse, which is one without tombstones. */
export async function parseRecordsResponse(body: unknown): Promise<Schemas['SyncResponse']> {
  const response = parseResponse(body, isRecordsEnvelope);
  await forEachBatch(response.entries, ENTRIES_PER_STEP, entries =>
    parseResponse(entries, isArrayOf(isEntryRecord)),
  );
  return response;
}
