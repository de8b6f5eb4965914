import { expect, it } from 'vitest';
import { fakeLnd } from '../../test/bitcoin.ts';
import { payAtQuote } from '../../test/either-balance.ts';
import { createTestUser, testContext } from '../../test/test-server.ts';
import { verifyLedger } from './verify-ledger.ts';

it.each([
  { violation: 'escrow account differs', table: 'reservations', idColumn: 'transactionId', column: 'escrowAmount' },
  { violation: 'gains at its rate', table: 'transactions', idColumn: 'id', column: 'counterAmount' },
])('reports one sat too many in $column', async ({ violation, table, idColumn, column }) => {
  const { database } = testContext;
  const invoice = await fakeLnd.createInvoice({ amountMsat: 20_000_000, outcome: 'hold' });
  const { id } = await payAtQuote(await createTestUser({ usdCents: 2000 }), invoice);
  const addSats = (sats) =>
    database
      .updateTable(table)
      .set((builder) => ({ [column]: builder(column, '+', sats) }))
      .where(idColumn, '=', id)
      .execute();

  await addSats(1);
  const violations = await verifyLedger(database);
  await addSats(-1);

  expect(violations).toEqual([expect.stringContaining(violation)]);
});
