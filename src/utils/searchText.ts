import deburr from 'lodash/deburr';

const NON_ASCII_PATTERN = /[^ -~]/;

/** Removes case, accents and surrounding whitespace, so that search can compare with includes(). */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) {
    return lowerCaseText;
  }
  // The iOS keyboard types U+2019 for an apostrophe.
  return deburr(lowerCaseText.normalize('NFD')).replace(/’/g, "'");
}

export function matchesSearch(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
