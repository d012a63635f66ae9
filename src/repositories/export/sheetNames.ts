const MAX_SHEET_NAME_LENGTH = 31;
const RESERVED_SHEET_NAME = 'History';
const FALLBACK_SHEET_NAME = 'Metric';

// Matches a character that Excel forbids, one that XML forbids, and the start of an _xHHHH_ escape,
// which a reader could decode to an invalid or duplicate name.
const INVALID_CHARACTER_PATTERN =
  /[[\]:*?/\\]|[^ -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]|_(?=[xX][\da-fA-F]{4}_)/gu;
const OUTER_APOSTROPHE_OR_SPACE_PATTERN = /^[' ]+|[' ]+$/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

function sanitizeSheetName(metricName: string, maxLength: number): string {
  const sheetName = metricName
    .normalize('NFC')
    .replace(INVALID_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(OUTER_APOSTROPHE_OR_SPACE_PATTERN, '')
    .slice(0, maxLength)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .replace(OUTER_APOSTROPHE_OR_SPACE_PATTERN, '');
  return sheetName || FALLBACK_SHEET_NAME;
}

/** Returns a name that Excel accepts for each of metricNames, unique without regard to case. */
export function createSheetNames(metricNames: string[]): string[] {
  const usedUpperCaseNames = new Set([RESERVED_SHEET_NAME.toUpperCase()]);
  return metricNames.map(metricName => {
    let sheetName = sanitizeSheetName(metricName, MAX_SHEET_NAME_LENGTH);
    for (let ordinal = 2; usedUpperCaseNames.has(sheetName.toUpperCase()); ordinal++) {
      const suffix = ` (${ordinal})`;
      sheetName = sanitizeSheetName(metricName, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
    }
    usedUpperCaseNames.add(sheetName.toUpperCase());
    return sheetName;
  });
}
