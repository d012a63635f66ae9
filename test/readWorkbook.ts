import { read, utils } from 'xlsx';

/** Returns each row's displayed text, by sheet name. A string content is base64. */
export function readWorkbookRows(
  content: string | ArrayBuffer | Uint8Array,
): Record<string, string[][]> {
  const { SheetNames, Sheets } = read(content);
  return Object.fromEntries(
    SheetNames.map(name => [
      name,
      utils.sheet_to_json<string[]>(Sheets[name], { header: 1, raw: false, defval: '' }),
    ]),
  );
}
