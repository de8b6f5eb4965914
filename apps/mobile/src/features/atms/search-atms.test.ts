import { searchAtms } from './search-atms.ts';

const ATMS = [
  { name: 'Plaza Central', address: 'San Salvador', lat: 13.703, lng: -89.2 },
  { name: 'Ángeles', address: 'Centro, Usulután', lat: 13.9, lng: -89.2 },
  { name: 'Mercado Sur', address: 'San Salvador', lat: 13.68, lng: -89.2 },
];

function searchNames(searchText, position) {
  return searchAtms(ATMS, searchText, position).map(({ name }) => name);
}

it('sorts alphabetically without a position', () => {
  expect(searchNames('')).toEqual(['Ángeles', 'Mercado Sur', 'Plaza Central']);
});

it('sorts by distance with a position', () => {
  expect(searchNames('', { lat: 13.7, lng: -89.2 })).toEqual(['Plaza Central', 'Mercado Sur', 'Ángeles']);
});

it.each(['angeles', ' USULUTAN ', 'usulután, centro'])('finds an ATM by %j', (searchText) => {
  expect(searchNames(searchText)).toEqual(['Ángeles']);
});
