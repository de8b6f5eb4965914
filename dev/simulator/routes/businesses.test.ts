import { afterAll, expect, it } from 'vitest';
import { createOwner, requestCharge } from '../../../apps/server/test/businesses.ts';
import { testContext } from '../../../apps/server/test/test-server.ts';
import { createSimulator } from '../create-simulator.ts';

const simulator = createSimulator(testContext);
afterAll(() => simulator.close());

it.each(['internal', 'lightning'])('pays a charge on the rail %s before it responds', async (rail) => {
  const owner = await createOwner();
  const { id } = await requestCharge(owner, rail, 725);

  await simulator.inject({ method: 'POST', url: `/charges/${id}/payments` });

  expect(await owner.getBusinessWallet()).toMatchObject({ usdCents: 725 });
});

it('issues a tax form that the business finds', async () => {
  const owner = await createOwner();
  const body = { taxId: owner.business.taxId.replace('-', ''), amountDueCents: 1500 };

  const response = await simulator.inject({ method: 'POST', url: '/tax/forms', body });

  expect(await owner.api.lookUpTaxForm(response.json())).toMatchObject({ amountDueCents: 1500 });
});
