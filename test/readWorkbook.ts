import { read, utils } from 'xlsx';

/** Returns the displayed text of each row, by sheet name in workbook order. */
export function readWorkbookRows(base64Content: string): Record<string, string[][]> {
  const { SheetNames, Sheets } = read(base64Content, { type: 'base64' });
  return Object.fromEntries(
    SheetNames.map(name => [
      name,
      utils.sheet_to_json<string[]>(Sheets[name], { header: 1, raw: false, defval: '' }),
    ]),
  );
}
