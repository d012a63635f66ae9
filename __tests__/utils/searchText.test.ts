import { matchesSearch } from '../../src/utils/searchText';

describe('matchesSearch', () => {
  it.each([
    ['case', 'Long WALK', 'walk'],
    ['accents in the text', 'Café', 'cafe'],
    ['accents in the query', 'cafe', 'CAFÉ'],
    ['stacked accents', 'Phở', 'pho'],
    ['whitespace around the query', 'Water', ' wat '],
    ['the apostrophe style', 'didn’t sleep', "didn't"],
  ])('ignores %s', (_name, text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it('treats the query as a literal', () => {
    expect(matchesSearch('Water', '.*')).toBe(false);
  });
});
