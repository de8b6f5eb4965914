import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createCashier, createOwner, inviteEmployee, requestCharge } from '../../../test/businesses.ts';
import { signInWithCode } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

async function listStatuses() {
  return (await owner.api.listTerminals()).items.map((terminal) => terminal.status);
}

it('sends the employee an invite that names the business', async () => {
  const { employeePhone } = await inviteEmployee(owner);

  expect(testContext.fakes.sms.listMessages(employeePhone)).toMatchObject([
    { text: expect.stringContaining('La Ceiba') },
  ]);
});

it('breaks a link in the business name of an invite', async () => {
  const { employeePhone } = await inviteEmployee(await createOwner({ tradeName: 'prize.example' }));

  expect(testContext.fakes.sms.listMessages(employeePhone)[0].text).toContain('"prize. example"');
});

it('keeps an assignment whose invite fails', async () => {
  vi.spyOn(testContext.gateways.sms, 'sendMessage').mockRejectedValueOnce(new Error('connection refused'));

  await expect(inviteEmployee(owner)).rejects.toMatchObject({ code: 'invite_not_sent' });

  expect(await listStatuses()).toEqual(['invited']);
});

it('sends one phone at most 10 invites a day', async () => {
  const { id, employeePhone } = await inviteEmployee(owner);

  await Promise.allSettled(Array.from({ length: 12 }, () => owner.api.updateTerminal(id, { employeePhone })));

  expect(testContext.fakes.sms.listMessages(employeePhone)).toHaveLength(10);
});

it('activates the terminal when its employee signs in as a cashier', async () => {
  const cashier = await createCashier(owner);

  expect([cashier.role, await listStatuses()]).toEqual(['cashier', ['active']]);
});

it('responds 404 to a change by another owner', async () => {
  const { id } = await inviteEmployee(owner);

  await expect((await createOwner()).api.updateTerminal(id, { status: 'removed' })).rejects.toMatchObject({
    status: 404,
  });
});

it.each([
  [{ status: 'suspended' }, 'suspended'],
  [{ status: 'removed' }, 'removed'],
  [{ employeePhone: '7123 4567' }, 'removed'],
  [{ employeePhone: null }, 'removed'],
])('revokes access at once after %j', async (update, access) => {
  const cashier = await createCashier(owner);

  await owner.api.updateTerminal(cashier.terminalId, update);

  await expect(requestCharge(cashier)).rejects.toMatchObject({ status: 403, code: `terminal_${access}` });
  expect(await cashier.api.getCashierStatus()).toMatchObject({ access });
});

it('restores access when the terminal is reactivated', async () => {
  const cashier = await createCashier(owner);
  await owner.api.updateTerminal(cashier.terminalId, { status: 'suspended' });

  await owner.api.updateTerminal(cashier.terminalId, { status: 'active' });

  expect(await requestCharge(cashier)).toMatchObject({ status: 'open' });
});

it('keeps a suspension when the terminal is renamed', async () => {
  const { terminalId } = await createCashier(owner);
  await owner.api.updateTerminal(terminalId, { status: 'suspended' });

  expect(await owner.api.updateTerminal(terminalId, { name: 'Patio' })).toMatchObject({
    name: 'Patio',
    status: 'suspended',
  });
});

it('does not let the owner accept an invite for the employee', async () => {
  const { id } = await inviteEmployee(owner);

  expect(await owner.api.updateTerminal(id, { status: 'active' })).toMatchObject({ status: 'invited' });
});

it('unassigns a terminal that its cashier leaves', async () => {
  const cashier = await createCashier(owner);

  const status = await cashier.api.leaveTerminal(cashier.terminalId);

  expect([status.access, await listStatuses()]).toEqual(['unselected', ['unassigned']]);
});

describe('a phone with several terminals', () => {
  let cashier, secondTerminal;
  beforeEach(async () => {
    const phone = generatePhone();
    await inviteEmployee(owner, phone);
    secondTerminal = await inviteEmployee(owner, phone);
    cashier = await signInWithCode(phone);
  });

  it('cannot charge before it picks one', async () => {
    await expect(requestCharge(cashier)).rejects.toMatchObject({ code: 'terminal_not_selected' });
  });

  it('charges at the one that it picks', async () => {
    await cashier.api.openTerminal({ terminalId: secondTerminal.id });

    expect(await requestCharge(cashier)).toMatchObject({ terminalId: secondTerminal.id });
  });
});

describe('an employee with a wallet', () => {
  let employee, terminalId;
  beforeEach(async () => {
    employee = await createTestUser({ usdCents: 900 });
    ({ id: terminalId } = await inviteEmployee(owner, employee.phone));
  });

  it('accepts the invite without leaving the wallet', async () => {
    await employee.api.acceptInvite(terminalId);

    expect([await listStatuses(), (await employee.api.getWallet()).usdCents]).toEqual([['active'], 900]);
  });

  it('needs the PIN to return from the terminal', async () => {
    await employee.api.openTerminal({ terminalId });

    expect(await employee.api.openOwnWallet()).toMatchObject({ role: 'user', nextStep: 'unlock' });
    await expect(employee.api.getWallet()).rejects.toMatchObject({ code: 'pin_required' });
  });

  it('reaches the wallet from a suspended terminal', async () => {
    const { api } = await signInWithCode(employee.phone);
    await owner.api.updateTerminal(terminalId, { status: 'suspended' });

    await api.openOwnWallet();
    await api.unlockSession({ pin: employee.pin });

    expect(await api.getWallet()).toMatchObject({ usdCents: 900 });
  });

  it('cannot end a suspension by opening the terminal', async () => {
    await owner.api.updateTerminal(terminalId, { status: 'suspended' });

    await expect(employee.api.openTerminal({ terminalId })).rejects.toMatchObject({ code: 'terminal_suspended' });
  });
});

it('leads a cashier without a wallet to the sign-up', async () => {
  const cashier = await createCashier(owner);

  expect(await cashier.api.openOwnWallet()).toMatchObject({ role: 'user', nextStep: 'identity' });
});
