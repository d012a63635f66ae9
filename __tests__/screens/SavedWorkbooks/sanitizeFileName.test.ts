import { sanitizeFileName } from '../../../src/screens/SavedWorkbooks/services/sanitizeFileName';

it.each([
  ['Tallyline-2026-06-30.xlsx', 'Tallyline-2026-06-30.xlsx'],
  ['../../databases/tallyline', '_databases_tallyline.xlsx'],
  ['My export #2.XLSX', 'My_export_2.xlsx'],
])('turns "%s" into "%s"', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});
