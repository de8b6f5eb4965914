import { afterEach, describe, expect, it, vi } from 'vitest';
import { createOwner } from '../../../test/businesses.ts';
import { createBankCustomer, getUsdCents, startBankOutage } from '../../../test/dollar-transfers.ts';
import {
  approveResolution,
  createSupportApi,
  proposeResolution,
  REASON,
  resolvePayment,
} from '../../../test/overdue-payments.ts';
import { buildPaymentRequest } from '../../../test/requests.ts';
import { advanceTime, testContext } from '../../../test/test-server.ts';
import { runWorkerAfter } from '../../../test/worker.ts';

afterEach(() => vi.restoreAllMocks());

describe('bank transfer', () => {
  /** Starts a $100 transfer of a user with $300, and lets it become overdue after one attempt. */
  async function prepareOverdueTransfer(outcome, type = 'withdraw') {
    const customer = await createBankCustomer({ outcome });
    const { id } = await customer.requestTransfer(type, 10_000);
    await runWorkerAfter({});
    await advanceTime({ minutes: 30 });
    return { customer, id };
  }

  it.each([
    { outcome: 'delay', state: 'inProgress', allowedActions: [] },
    { outcome: 'dropResponse', state: 'paid', allowedActions: ['settle'] },
    { outcome: 'dropRequest', state: 'notSent', allowedActions: ['release'] },
  ])('has the rail state $state after $outcome', async ({ outcome, ...expectedStatus }) => {
    const { id } = await prepareOverdueTransfer(outcome);

    expect(await (await createSupportApi()).getRailStatus(id)).toEqual(expectedStatus);
  });

  it.each([
    { outcome: 'delay', code: 'rail_can_still_pay' },
    { outcome: 'dropResponse', code: 'rail_result_differs' },
  ])('cannot be released after $outcome', async ({ outcome, code }) => {
    const { id } = await prepareOverdueTransfer(outcome);

    await expect(proposeResolution(id, 'release')).rejects.toMatchObject({ code });
  });

  it('cannot be released while the last request can be in transit', async () => {
    const proposal = await proposeResolution((await prepareOverdueTransfer('dropRequest')).id, 'release');

    await advanceTime({ minutes: 3 });

    await expect(approveResolution(proposal)).rejects.toMatchObject({
      code: 'release_too_early',
      details: { retryAfterSeconds: 60 },
    });
  });

  it('cannot be released if the bank is unreachable at the approval', async () => {
    const proposal = await proposeResolution((await prepareOverdueTransfer('dropRequest')).id, 'release');
    await advanceTime({ minutes: 4 });

    startBankOutage();

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'rail_unreachable' });
  });

  it('cannot be released if a delayed request reaches the bank after the proposal', async () => {
    const submitTransfer = vi.spyOn(testContext.gateways.bank, 'submitTransfer');
    const { customer, id } = await prepareOverdueTransfer('dropRequest');
    const proposal = await proposeResolution(id, 'release');
    customer.account.outcome = 'complete';

    await submitTransfer(...submitTransfer.mock.calls.find(([order]) => order.id === id));
    await advanceTime({ minutes: 4 });

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'rail_result_differs' });
  });

  it('is never paid out once its release is proposed', async () => {
    const { customer, id } = await prepareOverdueTransfer('dropRequest');
    const proposal = await proposeResolution(id, 'release');
    customer.account.outcome = 'complete';

    await runWorkerAfter({ minutes: 4 });
    await approveResolution(proposal);
    await runWorkerAfter({ minutes: 4 });

    expect([await getUsdCents(customer), customer.account.balanceCents]).toEqual([30_000, 50_000]);
  });

  it('is submitted again once its release is rejected', async () => {
    const { customer, id } = await prepareOverdueTransfer('dropRequest');
    const proposal = await proposeResolution(id, 'release');
    customer.account.outcome = 'complete';

    await (await createSupportApi()).rejectResolution(proposal.id, REASON);
    await runWorkerAfter({ minutes: 1 });

    expect(await customer.api.getTransaction(id)).toMatchObject({ status: 'completed' });
  });

  async function reportOtherAmountOnce(id, usdCents) {
    const transfer = await testContext.gateways.bank.findTransfer(id);
    vi.spyOn(testContext.gateways.bank, 'findTransfer').mockResolvedValueOnce({ ...transfer, usdCents });
  }

  it('has a settlement proposal with the amount that the bank moved', async () => {
    const { id } = await prepareOverdueTransfer('dropResponse');
    await reportOtherAmountOnce(id, 9000);

    expect(await proposeResolution(id, 'settle')).toMatchObject({ usdCents: 9000 });
  });

  it('cannot be settled for another amount than was proposed', async () => {
    const { id } = await prepareOverdueTransfer('dropResponse');
    const proposal = await proposeResolution(id, 'settle');

    await reportOtherAmountOnce(id, 9000);

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'rail_result_differs' });
  });

  it('is credited once if the worker books it between the inspection and the approval', async () => {
    const { customer, id } = await prepareOverdueTransfer('dropResponse', 'deposit');
    const proposal = await proposeResolution(id, 'settle');
    const transfer = await testContext.gateways.bank.findTransfer(id);
    vi.spyOn(testContext.gateways.bank, 'findTransfer').mockImplementationOnce(async () => {
      await runWorkerAfter({});
      return transfer;
    });

    await expect(approveResolution(proposal)).rejects.toMatchObject({ code: 'payment_not_overdue' });
    expect(await getUsdCents(customer)).toBe(40_000);
  });

  it.each([
    { action: 'settle', balanceCents: 20_000, status: 'completed' },
    { action: 'release', balanceCents: 30_000, status: 'failed' },
  ])('that the bank paid to another account permits $action', async ({ action, balanceCents, status }) => {
    const { customer, id } = await prepareOverdueTransfer('dropResponse');
    const transfer = await testContext.gateways.bank.findTransfer(id);
    vi.spyOn(testContext.gateways.bank, 'findTransfer').mockResolvedValue({ ...transfer, accountNumber: '999999' });

    await resolvePayment(id, action);

    expect(await customer.api.getTransaction(id)).toMatchObject({ status });
    expect(await getUsdCents(customer)).toBe(balanceCents);
  });

  it.each([
    { type: 'withdraw', usdCents: 9000, balanceCents: 21_000 },
    { type: 'withdraw', usdCents: 11_000, balanceCents: 20_000 },
    { type: 'deposit', usdCents: 2000, balanceCents: 32_000 },
  ])(
    'of type $type that the bank completed for $usdCents cents leaves $balanceCents',
    async ({ type, usdCents, balanceCents }) => {
      const { customer, id } = await prepareOverdueTransfer('dropResponse', type);
      const transfer = await testContext.gateways.bank.findTransfer(id);
      vi.spyOn(testContext.gateways.bank, 'findTransfer').mockResolvedValue({ ...transfer, usdCents });

      await resolvePayment(id, 'settle');

      expect(await getUsdCents(customer)).toBe(balanceCents);
    },
  );
});

describe('tax payment', () => {
  const authority = testContext.fakes.tax;

  async function prepareOverduePayment(outcome) {
    const owner = await createOwner({ usdCents: 50_000 });
    const { formNumber, period } = await authority.issueForm({ taxId: owner.business.taxId, amountDueCents: 41_280 });
    await authority.updateForm(formNumber, { outcome });
    const { id } = await owner.api.createTaxPayment(
      buildPaymentRequest({ formNumber, period, amountDueCents: 41_280, currency: 'USD' }),
    );
    await advanceTime({ minutes: 30 });
    return { owner, id, formKey: { formNumber, period } };
  }

  it('cannot be released while the authority processes it', async () => {
    const { id } = await prepareOverduePayment('delay');

    await expect(proposeResolution(id, 'release')).rejects.toMatchObject({ code: 'rail_can_still_pay' });
  });

  it('can be settled with the authority’s reference', async () => {
    const { owner, id } = await prepareOverduePayment('dropResponse');

    await resolvePayment(id, 'settle');

    expect(await owner.api.getTransaction(id)).toMatchObject({ status: 'completed', externalRef: expect.any(String) });
  });

  it('leaves the form unpaid after a release', async () => {
    const { owner, id, formKey } = await prepareOverduePayment('dropRequest');
    const proposal = await proposeResolution(id, 'release');
    await authority.updateForm(formKey.formNumber, { outcome: 'complete' });

    await runWorkerAfter({ minutes: 4 });
    await approveResolution(proposal);
    await runWorkerAfter({ minutes: 4 });

    expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 50_000 });
    expect(await owner.api.lookUpTaxForm(formKey)).toMatchObject({ amountDueCents: 41_280 });
  });
});
