import { describe, expect, it } from 'vitest';
import { createOwner } from '../../test/businesses.ts';
import { createTestAtm } from '../../test/dollar-transfers.ts';
import { activateOperator } from '../../test/operators.ts';
import { runCommand } from '../../test/run-command.ts';
import { createTestClient, createTestUser, testContext } from '../../test/test-server.ts';

describe('create-administrator', () => {
  it('prints the invitation of an administrator who has no sponsor', async () => {
    const output = await runCommand('create-administrator.ts', 'first@wallet.example', 'Gabriela', 'Ayala');
    // The command reads the system clock, which can be behind the test server's.
    await testContext.database
      .updateTable('operators')
      .set({ activationExpiresAt: new Date('2100-01-01') })
      .execute();

    const administrator = await activateOperator({ activationToken: output.split('#').at(-1) });

    expect(administrator).toMatchObject({ fullName: 'Gabriela Ayala', role: 'administrator', sponsorName: null });
  });
});

describe('manage-atms', () => {
  async function findListedAtm(atmId) {
    const { items } = await (await createTestUser()).api.listAtms();
    return items.find(({ id }) => id === atmId);
  }

  it('puts a new machine into service', async () => {
    const atmId = await runCommand('manage-atms.ts', 'create', 'Plaza', 'San Salvador', '13.7', '-89.2', '06:00-20:00');
    const credential = await runCommand('manage-atms.ts', 'issue', atmId);

    await createTestClient(credential).sendAtmHeartbeat({ cashAvailable: true });

    expect(await findListedAtm(atmId)).toMatchObject({ name: 'Plaza', lat: 13.7, lng: -89.2, cashAvailable: true });
  });

  it('takes a revoked machine out of the network', async () => {
    const atm = await createTestAtm();

    await runCommand('manage-atms.ts', 'revoke', atm.id);

    await expect(atm.api.sendAtmHeartbeat({ cashAvailable: true })).rejects.toMatchObject({ status: 401 });
    expect(await findListedAtm(atm.id)).toBeUndefined();
  });
});

describe('verify-business', () => {
  it('verifies the business of the given owner and tax ID', async () => {
    const { api, phone, business } = await createOwner();

    await runCommand('verify-business.ts', phone, business.taxId);

    expect(await api.getBusiness(business.id)).toMatchObject({ isVerified: true });
  });
});
