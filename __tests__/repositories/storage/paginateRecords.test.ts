import fc from 'fast-check';
import { paginateRecords } from '../../../src/repositories/storage/paginateRecords';

const splice = fc.record({
  index: fc.nat(5000),
  removedCount: fc.nat(700),
  insertedCount: fc.nat(700),
});
const writes = fc.array(fc.array(splice, { maxLength: 6 }), { maxLength: 15 });

function buildRecords(recordCount) {
  return Array.from({ length: recordCount }, () => ({}));
}

function assertAfterEachWrite(check) {
  const property = fc.property(writes, splicesByWrite => {
    const records = buildRecords(4000);
    let previousPages = paginateRecords(records, []);
    for (const splices of splicesByWrite) {
      for (const { index, removedCount, insertedCount } of splices) {
        records.splice(index, removedCount, ...buildRecords(insertedCount));
      }
      const pages = paginateRecords(records, previousPages);
      check({ records, pages, previousPages });
      previousPages = pages;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
}

it('fills each page of a new list', () => {
  expect(paginateRecords(buildRecords(1200), []).map(page => page.length)).toEqual([500, 500, 200]);
});

it('adds an appended record to a short last page', () => {
  const records = buildRecords(510);
  const pages = paginateRecords([...records, {}], paginateRecords(records, []));

  expect(pages.map(page => page.length)).toEqual([500, 11]);
});

it('keeps every record in order', () => {
  assertAfterEachWrite(({ records, pages }) => {
    const pagedRecords = pages.flat();
    expect(pagedRecords).toHaveLength(records.length);
    expect(pagedRecords.every((record, index) => record === records[index])).toBe(true);
  });
});

it('puts at most 500 records in a page', () => {
  assertAfterEachWrite(({ pages }) => {
    expect(pages.filter(page => page.length > 500)).toEqual([]);
  });
});

it('keeps every page but the last at least half full', () => {
  assertAfterEachWrite(({ pages }) => {
    expect(pages.slice(0, -1).filter(page => page.length < 250)).toEqual([]);
  });
});

it('creates few enough pages for one transaction at the record limits', () => {
  assertAfterEachWrite(({ records, pages, previousPages }) => {
    const newPages = pages.filter(page => !previousPages.includes(page));
    expect(newPages.length).toBeLessThanOrEqual((records.length * 2) / 751 + 1);
  });
});
