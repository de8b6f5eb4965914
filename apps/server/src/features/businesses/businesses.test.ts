import { fundWallet } from '@wallet/dev/sample-data/funds.ts';
import { describe, expect, it } from 'vitest';
import { fakeLnd, sendBitcoin } from '../../../test/bitcoin.ts';
import { BUSINESS_REQUEST, createOwner } from '../../../test/businesses.ts';
import { linkBankAccount, openBankAccount } from '../../../test/dollar-transfers.ts';
import { dumpRow } from '../../../test/dump-row.ts';
import { buildPaymentRequest, buildTransferRequest, countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';
import { verifyBusiness } from './index.ts';

function verifyOwner(owner, taxId = owner.business.taxId) {
  return verifyBusiness(testContext, { ownerPhone: owner.phone, taxId });
}

async function withdrawToBank(owner, usdCents) {
  const { walletId } = owner.business;
  const { id: bankAccountId } = await linkBankAccount(owner, await openBankAccount(owner), { walletId });
  return owner.api.createBankTransfer(buildPaymentRequest({ walletId, bankAccountId, type: 'withdraw', usdCents }));
}

it('keeps Lightning sales as dollars by default', async () => {
  expect((await createOwner()).business).toMatchObject({ settlementCurrency: 'USD', isVerified: false });
});

it('requires an approved identity', async () => {
  const user = await createTestUser({ kycStatus: 'pending' });

  await expect(user.api.createBusiness(BUSINESS_REQUEST)).rejects.toMatchObject({ code: 'kyc_not_approved' });
});

it.each([
  [{ taxId: '0614-010100-001-8' }, 'invalid_tax_id'],
  [{ legalName: ' ' }, 'invalid_legal_name'],
  [{ tradeName: 'La\u0000Ceiba' }, 'invalid_display_name'],
])('rejects %j', async (overrides, code) => {
  await expect(createOwner(overrides)).rejects.toMatchObject({ status: 400, code });
});

it('creates one business from concurrent requests', async () => {
  const user = await createTestUser();

  const outcomes = await countConcurrentOutcomes(4, () => user.api.createBusiness(BUSINESS_REQUEST));

  expect(outcomes).toEqual({ ok: 1, business_already_exists: 3 });
});

it('stores no readable tax ID', async () => {
  const { business } = await createOwner();

  expect(await dumpRow('businesses', business.id)).not.toContain(business.taxId);
});

it('omits the tax ID from the list', async () => {
  const { items } = await (await createOwner()).api.listBusinesses();

  expect(items).toEqual([expect.not.objectContaining({ taxId: expect.anything() })]);
});

it.each(['getBusiness', 'updateBusiness'])('responds 404 to %s by another user', async (method) => {
  const [owner, otherOwner] = [await createOwner(), await createOwner()];

  await expect(otherOwner.api[method](owner.business.id, {})).rejects.toMatchObject({ status: 404 });
});

it('shows payers an edited trade name, marked as a business', async () => {
  const owner = await createOwner();

  await owner.api.updateBusiness(owner.business.id, { tradeName: 'El Izote' });

  const recipient = await owner.api.lookUpRecipient({ destination: owner.business.username });
  expect(recipient).toMatchObject({ displayName: 'El Izote', isBusiness: true });
});

describe('the business wallet', () => {
  it('pays the owner’s wallet', async () => {
    const owner = await createOwner({ usdCents: 1000 });

    await owner.api.createTransfer(buildTransferRequest(owner, { walletId: owner.business.walletId, amount: 600 }));

    expect([await owner.api.getWallet(), await owner.getBusinessWallet()]).toMatchObject([
      { usdCents: 600 },
      { usdCents: 400 },
    ]);
  });

  it('receives from the owner’s wallet', async () => {
    const owner = await createOwner();
    await fundWallet(testContext, owner.walletId, { usdCents: 1000 });

    await owner.api.createTransfer(buildTransferRequest(owner.business, { amount: 150 }));

    expect([await owner.api.getWallet(), await owner.getBusinessWallet()]).toMatchObject([
      { usdCents: 850 },
      { usdCents: 150 },
    ]);
  });

  it('converts', async () => {
    const owner = await createOwner({ usdCents: 1000 });
    const { walletId } = owner.business;
    const quote = await owner.api.createQuote({ walletId, direction: 'usdToBtc', inputAmount: 1000 });

    await owner.api.createConversion(buildPaymentRequest({ walletId, quoteId: quote.id }));

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 0, btcSats: 20_000 });
  });

  it('pays an outside Lightning invoice', async () => {
    const owner = await createOwner({ btcSats: 5000 });

    await sendBitcoin(owner, await fakeLnd.createInvoice({ amountMsat: 1_000_000 }), {
      walletId: owner.business.walletId,
    });

    expect(await owner.getBusinessWallet()).toMatchObject({ btcSats: 4000 });
  });
});

describe('verification', () => {
  it('counts an unverified business’s withdrawals against its owner’s limit', async () => {
    const owner = await createOwner({ usdCents: 200_000 });

    await withdrawToBank(owner, 70_000);

    expect(await owner.api.getWithdrawalLimit()).toEqual({ limitCents: 100_000, remainingCents: 30_000 });
  });

  it('gives a verified business its own limit', async () => {
    const owner = await createOwner({ usdCents: 200_000 });
    await verifyOwner(owner);

    await withdrawToBank(owner, 200_000);

    const limits = [
      await owner.api.getWithdrawalLimit({ walletId: owner.business.walletId }),
      await owner.api.getWithdrawalLimit(),
    ];
    expect(limits).toMatchObject([{ remainingCents: 2_300_000 }, { remainingCents: 100_000 }]);
  });

  it('links an account of the tax ID’s holder only after verification', async () => {
    const owner = await createOwner({ taxId: '0614-010100-101-4' });
    const { walletId, taxId } = owner.business;
    const account = await openBankAccount(owner, { holderDocumentNumber: taxId });
    await expect(linkBankAccount(owner, account, { walletId })).rejects.toMatchObject({ code: 'bank_holder_mismatch' });

    await verifyOwner(owner);

    expect(await linkBankAccount(owner, account, { walletId })).toMatchObject({ walletId });
  });

  it.each([
    [{ taxId: '0614-010100-100-0' }, false],
    [{ legalName: 'Otra, S.A.' }, false],
    [{ tradeName: 'El Izote', legalName: BUSINESS_REQUEST.legalName }, true],
  ])('after the edit %j, isVerified is %s', async (update, isVerified) => {
    const owner = await createOwner();
    await verifyOwner(owner);

    expect(await owner.api.updateBusiness(owner.business.id, update)).toMatchObject({ isVerified });
  });

  it('rejects a tax ID other than the one that was reviewed', async () => {
    await expect(verifyOwner(await createOwner(), '0614-010100-100-0')).rejects.toMatchObject({ code: 'not_found' });
  });

  it('verifies one business for a tax ID', async () => {
    const holder = await createOwner();
    const claimant = await createOwner({ taxId: holder.business.taxId });
    await verifyOwner(holder);

    await expect(verifyOwner(claimant)).rejects.toMatchObject({ code: 'tax_id_in_use' });
  });
});
