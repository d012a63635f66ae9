import times from 'lodash/times';
import { read } from 'xlsx';
import { buildWorkbook } from '../../../src/repositories/export/buildWorkbook';
import { buildEntry, buildMetric } from '../../../test/builders';
import { readWorkbookRows } from '../../../test/readWorkbook';

const HEADERS = ['timestamp', 'value1', 'value2', 'note'];

function buildSheet(metricFields, entryFieldsList = []) {
  const metric = buildMetric(metricFields);
  const entries = entryFieldsList.map(fields => buildEntry({ metricId: metric.id, ...fields }));
  return { metric, entries };
}

async function exportEntryCells(entryFields, metricFields = {}) {
  const content = await buildWorkbook([buildSheet(metricFields, [entryFields])]);
  const { A2, B2, C2, D2 } = read(content, { cellDates: true }).Sheets.Water;
  return { timestamp: A2, value1: B2, value2: C2, note: D2 };
}

describe('sheets', () => {
  it('writes one sheet per metric, with the headers above its entries', async () => {
    const content = await buildWorkbook([
      buildSheet({ name: 'Water' }, [
        { timestamp: '2026-06-01T08:00:00.000Z', value1: 250 },
        { timestamp: '2026-06-02T09:30:15.000Z', value1: 500, note: 'With lemon' },
      ]),
      buildSheet({ name: 'Blood pressure', value2Kind: 'number' }, [
        { timestamp: '2026-06-03T20:00:00.000Z', value1: 128, value2: 85 },
      ]),
    ]);

    expect(readWorkbookRows(content)).toEqual({
      Water: [
        HEADERS,
        ['2026-06-01 08:00:00', '250', '', ''],
        ['2026-06-02 09:30:15', '500', '', 'With lemon'],
      ],
      'Blood pressure': [HEADERS, ['2026-06-03 20:00:00', '128', '85', '']],
    });
  });

  it('writes only the headers for a metric without entries', async () => {
    const content = await buildWorkbook([buildSheet({ name: 'Mood' })]);

    expect(readWorkbookRows(content)).toEqual({ Mood: [HEADERS] });
  });

  it('gives invalid, case-equal and long metric names valid, distinct sheets', async () => {
    const longName = 'Minutes spent practising scales and arpeggios on the piano';
    const names = ['Run: 5k/10k?', 'run', 'Run', `${longName} A`, `${longName} B`];

    const content = await buildWorkbook(names.map(name => buildSheet({ name })));

    expect(Object.keys(readWorkbookRows(content))).toEqual([
      'Run 5k 10k',
      'run',
      'Run (2)',
      'Minutes spent practising scales',
      'Minutes spent practising sc (2)',
    ]);
  });

  it.each(['__proto__', 'constructor', '<"R&D">'])(
    'keeps the rows of a metric named %s',
    async name => {
      const content = await buildWorkbook([buildSheet({ name }, [{ value1: 1 }])]);

      expect(Object.entries(readWorkbookRows(content))).toEqual([
        [name, [HEADERS, ['2026-06-30 18:00:00', '1', '', '']]],
      ]);
    },
  );
});

describe('values', () => {
  it.each([7.5, 0, -3, 1234567.89, 1e21])('writes %p as a number cell', async value1 => {
    const cells = await exportEntryCells({ value1 });

    expect(cells.value1).toMatchObject({ t: 'n', v: value1 });
  });

  it('writes a duration in seconds', async () => {
    const cells = await exportEntryCells({ value1: 27600 }, { kind: 'duration' });

    expect(cells.value1).toMatchObject({ t: 'n', v: 27600 });
  });

  it('writes an event as 1', async () => {
    const cells = await exportEntryCells({}, { kind: 'event' });

    expect(cells.value1).toMatchObject({ t: 'n', v: 1 });
  });

  it('writes no cell for an absent value2 or note', async () => {
    const cells = await exportEntryCells({ value1: 1 });

    expect(cells).toMatchObject({ value2: undefined, note: undefined });
  });
});

describe('notes', () => {
  it.each([
    'a,b',
    '=1+1',
    '@SUM(A1)',
    '007',
    '2026-06-30',
    '<b>"R&D"</b> &amp;',
    ' outer spaces ',
    'line 1\nline 2\ttab',
    'return\r bell\u0007 null\u0000',
    '_x000D_',
    '_x005F_x0041_',
    '_x0041\u0007',
    'noncharacter \uffff',
    'lone surrogate \ud83c<',
    'Crêpes 日本語 🌱',
  ])('keeps %j as a text cell', async note => {
    const cells = await exportEntryCells({ value1: 1, note });

    expect(cells.note).toMatchObject({ t: 's', v: note });
    expect(cells.note).not.toHaveProperty('f');
  });
});

describe('timestamps', () => {
  it.each([
    ['Europe/Berlin', '2026-03-29T00:59:00.000Z', '2026-03-29 01:59:00'],
    ['Europe/Berlin', '2026-03-29T01:00:00.000Z', '2026-03-29 03:00:00'],
    ['Europe/Berlin', '2026-10-25T00:30:00.000Z', '2026-10-25 02:30:00'],
    ['Europe/Berlin', '2026-10-25T01:30:00.000Z', '2026-10-25 02:30:00'],
    ['America/Los_Angeles', '2026-01-01T07:59:59.000Z', '2025-12-31 23:59:59'],
    ['Asia/Kathmandu', '2026-06-29T18:15:00.000Z', '2026-06-30 00:00:00'],
  ])('in %s writes %s as the date cell %s', async (timeZone, timestamp, expectedText) => {
    setTimeZone(timeZone);

    const cells = await exportEntryCells({ timestamp, value1: 1 });

    expect(cells.timestamp).toMatchObject({ t: 'd', w: expectedText });
  });
});

describe('long exports', () => {
  const sheets = [
    buildSheet(
      { name: 'Water' },
      times(4001, value1 => ({ value1 })),
    ),
    buildSheet({ name: 'Mood' }, [{ value1: 4 }]),
  ];

  it('reports the completed row count every 2,000 rows and at the end', async () => {
    const onProgress = jest.fn();

    await buildWorkbook(sheets, onProgress);

    expect(onProgress.mock.calls).toEqual([[2000], [4000], [4002]]);
  });

  it('keeps every row in order across steps', async () => {
    const [, ...rows] = readWorkbookRows(await buildWorkbook(sheets)).Water;

    expect(rows.map(([, value1]) => value1)).toEqual(times(4001, String));
  });
});
