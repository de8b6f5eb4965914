import { buildContacts, filterContacts } from './contact-search.ts';

const ENTRIES = [
  { name: 'Marta', phoneNumbers: ['7000-0003'] },
  { name: 'José', phoneNumbers: ['7012-3456'] },
];

function getNames(contacts) {
  return contacts.map(({ name }) => name);
}

it('sorts contacts by name', () => {
  expect(getNames(buildContacts(ENTRIES))).toEqual(['José', 'Marta']);
});

it('lists a number once, however it is formatted', () => {
  const contacts = buildContacts([{ name: 'José', phoneNumbers: ['7012-3456', '+503 7012 3456'] }]);

  expect(contacts).toMatchObject([{ phone: '+50370123456' }]);
});

it('omits an invalid number', () => {
  expect(buildContacts([{ name: 'Emergencias', phoneNumbers: ['911'] }])).toEqual([]);
});

it.each(['jose', '7012-34', '+503 7012'])('finds José by %j', (searchText) => {
  expect(getNames(filterContacts(buildContacts(ENTRIES), searchText))).toEqual(['José']);
});
