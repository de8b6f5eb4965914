import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createRecipient, fakeLnd, parseRegtestDestination } from '../../../test/bitcoin.ts';
import { startInvoiceWait } from '../../../test/invoice-waits.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';
import { waitUntil } from '../../../test/wait-until.ts';
import { reconcileInvoice } from '../lightning/index.ts';
import { createInvoiceListener, notifyInvoiceChange } from './invoice-changes.ts';

describe('creation', () => {
  it.each([
    ['lightning', 1000],
    ['onchain', 1000],
    ['onchain', 1_000_000_000],
  ])('encodes the note and amount of a %s invoice for %i sats', async (rail, amountSats) => {
    const { invoice } = await createRecipient({ rail, amountSats, note: 'Café & pan?' });

    expect(parseRegtestDestination(invoice.paymentRequest)).toMatchObject({
      amountMsat: BigInt(amountSats) * 1000n,
      description: 'Café & pan?',
    });
  });

  it('removes the characters that LND rejects from the memo', async () => {
    const { invoice } = await createRecipient({ rail: 'lightning', note: '👩\u200d🍳' });

    expect(parseRegtestDestination(invoice.paymentRequest)).toMatchObject({ description: '👩🍳' });
  });

  it('limits a wallet to 60 addresses an hour', async () => {
    const user = await createTestUser();

    const outcomes = await countConcurrentOutcomes(61, () => user.api.createInvoice({ rail: 'onchain' }));

    expect(outcomes).toEqual({ ok: 60, rate_limited: 1 });
  });

  it.each([
    ['amount_below_dust', { rail: 'onchain', amountSats: 293 }],
    ['amount_too_large', { rail: 'lightning', amountSats: 1_000_000_001 }],
    ['amount_not_positive', { rail: 'lightning', amountSats: 0 }],
  ])('responds %s to %o', async (code, request) => {
    await expect(createRecipient(request)).rejects.toMatchObject({ code });
  });

  it('requires an approved identity', async () => {
    const user = await createTestUser({ kycStatus: 'pending' });

    await expect(user.api.createInvoice({ rail: 'onchain' })).rejects.toMatchObject({ code: 'kyc_not_approved' });
  });
});

describe('reading', () => {
  it('hides the invoice of another user', async () => {
    const { invoice } = await createRecipient({ rail: 'lightning' });

    await expect((await createTestUser()).api.getInvoice(invoice.id)).rejects.toMatchObject({ status: 404 });
  });

  it.each([
    [899, 'open'],
    [900, 'expired'],
  ])('reports an unpaid invoice after %i seconds as %s', async (seconds, status) => {
    const { recipient, invoice } = await createRecipient({ rail: 'lightning' });

    await advanceTime({ seconds });

    expect(await recipient.api.getInvoice(invoice.id, { timeoutSeconds: 0.01 })).toMatchObject({ status });
  });

  it('ends a wait when another connection commits the payment', async () => {
    const { recipient, invoice } = await createRecipient({ rail: 'lightning', amountSats: 1000 });
    const { result } = await startInvoiceWait(recipient, invoice.id);

    await reconcileInvoice(testContext, await fakeLnd.payInvoice({ invoice: invoice.paymentRequest }));

    expect(await result).toMatchObject({ status: 'paid' });
  });

  it('listens again after its database connection ends', async () => {
    const listener = createInvoiceListener(testContext);
    onTestFinished(listener.close);
    const onChange = vi.fn();
    await listener.subscribe('first', () => {});

    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query = 'listen invoice_changes'
    `.execute(testContext.database);

    await waitUntil(async () => {
      await listener.subscribe('second', onChange);
      await notifyInvoiceChange(testContext.database, 'second');
      expect(onChange).toHaveBeenCalled();
    });
  });
});
