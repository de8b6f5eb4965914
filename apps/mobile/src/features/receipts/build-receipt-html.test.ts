import { buildReceiptHtml } from './build-receipt-html.ts';

function buildHtmlWithNote(note) {
  const receipt = {
    amount: '$4.00',
    secondaryAmount: null,
    description: 'Sent to Carlos R.',
    address: null,
    fields: [{ label: 'Note', value: note }],
    identifiers: [],
  };
  return buildReceiptHtml(receipt, { isCompleted: true, now: new Date(0), language: 'en', t: String });
}

it.each([
  { note: '<b>hi</b>', expectedHtml: '>&lt;b&gt;hi&lt;/b&gt;</td>' },
  { note: '=1+1', expectedHtml: '>=1+1</td>' },
])('keeps the note $note as text', ({ note, expectedHtml }) => {
  expect(buildHtmlWithNote(note)).toContain(expectedHtml);
});
