/** The count units of the presets. Any other unit is the user's text and is never altered. */
const PLURAL_UNITS = new Set([
  'books',
  'calls',
  'cigarettes',
  'cups',
  'days',
  'deals',
  'drinks',
  'eggs',
  'hours',
  'pages',
  'plants',
  'portions',
  'reps',
  'routes',
  'seeds',
  'steps',
  'tasks',
  'words',
]);

export function formatUnit(unit: string | undefined, value: number): string | undefined {
  return value === 1 && unit && PLURAL_UNITS.has(unit) ? unit.slice(0, -1) : unit;
}
