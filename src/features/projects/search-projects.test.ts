import { searchProjects } from './search-projects';

const PROJECTS = ['Terrasse d’été', 'Lake house', 'Große Øst', 'Deck (north)'].map((name) => ({
  name,
}));

test.each([
  ['LAKE', 'Lake house'],
  ['ete', 'Terrasse d’été'],
  ['hóuse', 'Lake house'],
  ["d'ete", 'Terrasse d’été'],
  ['  house   lake ', 'Lake house'],
  ['grosse ost', 'Große Øst'],
  ['(', 'Deck (north)'],
])('searchProjects matches %j to %j', (query, name) => {
  expect(searchProjects(PROJECTS, query)).toEqual([{ name }]);
});

test('searchProjects returns every project for a blank query', () => {
  expect(searchProjects(PROJECTS, ' ')).toEqual(PROJECTS);
});
