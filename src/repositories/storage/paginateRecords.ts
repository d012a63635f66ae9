import chunk from 'lodash/chunk';

const PAGE_SIZE = 500;

// The minimum applies to all but the last page of a list. It bounds one write to 2 pages for each
// 751 records plus 1 for each list: 866 keys at the record limits, below the 999 of Android 11.
const MIN_PAGE_SIZE = PAGE_SIZE / 2;

export type Page = readonly object[];

function canReusePage(page: Page, records: readonly object[], startIndex: number): boolean {
  const isLastPage = startIndex + page.length === records.length;
  if (page.length < MIN_PAGE_SIZE && !isLastPage) {
    return false;
  }
  for (let offset = 0; offset < page.length; offset++) {
    if (records[startIndex + offset] !== page[offset]) {
      return false;
    }
  }
  return true;
}

function splitEvenly(records: readonly object[]): Page[] {
  const pageCount = Math.ceil(records.length / PAGE_SIZE);
  const getStartIndex = (pageIndex: number) => Math.floor((pageIndex * records.length) / pageCount);
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    records.slice(getStartIndex(pageIndex), getStartIndex(pageIndex + 1)),
  );
}

/**
 * Splits records into pages. An element of previousPages whose records are unchanged is reused at
 * any offset, so an insertion or removal does not change the later pages.
 */
export function paginateRecords(
  records: readonly object[],
  previousPages: readonly Page[],
): Page[] {
  const pagesByFirstRecord = new Map(previousPages.map(page => [page[0], page]));
  const pages: Page[] = [];
  let pagedCount = 0;
  let index = 0;
  while (index < records.length) {
    const page = pagesByFirstRecord.get(records[index]);
    const changedCount = index - pagedCount;
    const canEndPage = changedCount === 0 || changedCount >= MIN_PAGE_SIZE;
    if (page && canEndPage && canReusePage(page, records, index)) {
      pages.push(...splitEvenly(records.slice(pagedCount, index)), page);
      index += page.length;
      pagedCount = index;
    } else {
      index++;
    }
  }
  return [...pages, ...chunk(records.slice(pagedCount), PAGE_SIZE)];
}
