/** The count units of the presets. Any other unit is the user's text and is never altered. */
const SINGULAR_UNITS = new Map([
  ['calls', 'call'],
  ['cups', 'cup'],
  ['deals', 'deal'],
  ['drinks', 'drink'],
  ['eggs', 'egg'],
  ['flowers', 'flower'],
  ['pages', 'page'],
  ['plants', 'plant'],
  ['portions', 'portion'],
  ['reps', 'rep'],
  ['routes', 'route'],
  ['seedlings', 'seedling'],
  ['seeds', 'seed'],
  ['steps', 'step'],
  ['tasks', 'task'],
  ['tomatoes', 'tomato'],
  ['words', 'word'],
]);

export function formatUnit(unit: string, value: number): string {
  return value === 1 ? SINGULAR_UNITS.get(unit) ?? unit : unit;
}
