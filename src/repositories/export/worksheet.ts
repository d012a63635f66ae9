import { utils, type AOA2SheetOpts, type CellObject, type WorkSheet } from 'xlsx';
import type { Entry } from '../../models/entry';
import { getEntryValue, getMeasurement } from '../../models/measurement';
import type { Metric } from '../../models/metric';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../utils/time';

const COLUMNS = [
  { header: 'timestamp', characterCount: 20 },
  { header: 'value1', characterCount: 11 },
  { header: 'value2', characterCount: 11 },
  { header: 'note', characterCount: 60 },
];

// dense stores cells in arrays instead of one property per address. The types of xlsx omit it.
const SHEET_OPTIONS: AOA2SheetOpts & { dense: boolean } = { dense: true };

const DATE_FORMAT = 'yyyy-mm-dd hh:mm:ss';
const UNIX_EPOCH_DATE_SERIAL = 25569;

// xlsx encodes control characters as _xHHHH_ but omits the other characters that need it: lone
// surrogates, U+FFFE, U+FFFF, and an underscore that a reader would take for such an escape.
const UNESCAPED_CHARACTER_PATTERN = /[\ud800-\udfff\ufffe\uffff]|_(?=[xX][\da-fA-F])/gu;

function escapeCellText(text: string): string {
  return text.replace(UNESCAPED_CHARACTER_PATTERN, character => {
    const hexCode = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
    return `_x${hexCode}_`;
  });
}

/** An Excel date is a day count with a date format. It has no time zone, so it holds local time. */
function createDateCell(timestamp: string): CellObject {
  const date = new Date(timestamp);
  const localTime = date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE;
  return { t: 'n', v: UNIX_EPOCH_DATE_SERIAL + localTime / MS_PER_DAY, z: DATE_FORMAT };
}

export function createWorksheet(): WorkSheet {
  const worksheet = utils.aoa_to_sheet([COLUMNS.map(column => column.header)], SHEET_OPTIONS);
  worksheet['!cols'] = COLUMNS.map(column => ({ wch: column.characterCount }));
  return worksheet;
}

export function appendEntryRows(
  worksheet: WorkSheet,
  metric: Metric,
  entries: readonly Entry[],
): void {
  const measurement = getMeasurement(metric);
  const rows = entries.map(entry => [
    createDateCell(entry.timestamp),
    getEntryValue(entry, measurement),
    entry.value2,
    entry.note ? escapeCellText(entry.note) : undefined,
  ]);
  utils.sheet_add_aoa(worksheet, rows, { origin: -1 });
}
