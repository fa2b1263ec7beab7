import { initials, matchesSearch } from '../words';

test.each([
  ['Tomás Alves', 'TOMAS'],
  ['Tomas Alves', 'tomás'],
  ['Łucja Søndergaard', 'lucja sonder'],
  ["Pat O'Neil", 'o’neil'],
  ['Apt 104', 'apt104'],
  ['Apt 104', 'Apt. 104'],
])('"%s" is found by "%s"', (text, search) => {
  expect(matchesSearch(text, search)).toBe(true);
});

test('every word of a search has to match', () => {
  expect(matchesSearch('Tomás Alves', 'tomas nair')).toBe(false);
});

test.each([
  ['Jo Reyes', 'JR'],
  ['maría de los  ángeles', 'MÁ'],
  ['Cher', 'C'],
  ['𠮷田 花子', '𠮷花'],
])('the initials of "%s" are %s', (name, letters) => {
  expect(initials(name)).toBe(letters);
});
