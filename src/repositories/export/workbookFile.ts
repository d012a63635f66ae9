import { formatDateKey, type DayIndex } from '../../analytics/day';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The name has no character that React Native's FormData would percent-encode in an upload. */
export function getWorkbookFileName(day: DayIndex): string {
  return `Tallyline-${formatDateKey(day)}.xlsx`;
}
