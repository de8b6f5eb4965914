import { describe, expect, it } from 'vitest';
import {
  activateOperator,
  createTestOperator,
  inviteOperator,
  publicConsoleApi,
  signInOperator,
} from '../../../test/operators.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { advanceTime, testContext } from '../../../test/test-server.ts';
import { createAdministrator } from './index.ts';

const INVALID_TOKEN = { code: 'invalid_activation_token' };

async function createInvitation(role) {
  const administrator = await createTestOperator('administrator', { fullName: 'Gabriela Ayala' });
  return { administrator, invitation: await inviteOperator(administrator, role) };
}

async function createManagedOperator(role) {
  const { administrator, invitation } = await createInvitation(role);
  return { administrator, operator: await activateOperator(invitation) };
}

describe('invitation', () => {
  it('lets the operator sign in with the credentials chosen at activation', async () => {
    const { operator } = await createManagedOperator('treasuryOperator');
    await advanceTime({ seconds: 30 });

    const session = await signInOperator(operator);

    expect(session.operator).toMatchObject({ role: 'treasuryOperator', status: 'active' });
  });

  it('works once, also for concurrent activations', async () => {
    const { invitation } = await createInvitation();

    const outcomes = await countConcurrentOutcomes(3, () => activateOperator(invitation));

    expect(outcomes).toEqual({ ok: 1, invalid_activation_token: 2 });
  });

  it('expires after 24 hours', async () => {
    const { invitation } = await createInvitation();

    await advanceTime({ hours: 24 });

    await expect(activateOperator(invitation)).rejects.toMatchObject(INVALID_TOKEN);
  });

  it('needs a code from the new TOTP secret', async () => {
    const { invitation } = await createInvitation();

    const response = activateOperator(invitation, { totpSecret: 'A'.repeat(32) });

    await expect(response).rejects.toMatchObject({ code: 'invalid_totp_code' });
  });

  it('does not reveal the TOTP secret to an administrator who opened it first', async () => {
    const { invitation } = await createInvitation();
    const { totpSecret } = await publicConsoleApi.startActivation({ activationToken: invitation.activationToken });

    expect((await activateOperator(invitation)).totpSecret).not.toBe(totpSecret);
  });

  it('is rejected for an email that is in use', async () => {
    const { api, email } = await createTestOperator('administrator');

    const response = api.inviteOperator({ email: email.toUpperCase(), fullName: 'Ana Paz', role: 'supportOperator' });

    await expect(response).rejects.toMatchObject({ code: 'operator_email_taken' });
  });

  it('is void after a deactivation', async () => {
    const { administrator, invitation } = await createInvitation();

    await administrator.api.deactivateOperator(invitation.operator.id);

    await expect(activateOperator(invitation)).rejects.toMatchObject(INVALID_TOKEN);
  });
});

describe('createAdministrator', () => {
  it('resets an existing administrator', async () => {
    const { id, email, fullName } = await createTestOperator('administrator');

    const invitation = await createAdministrator(testContext, { email, fullName });

    expect(await activateOperator(invitation)).toMatchObject({ id });
  });

  it('rejects the email of an operator with another role', async () => {
    const { email, fullName } = await createTestOperator('supportOperator');

    await expect(createAdministrator(testContext, { email, fullName })).rejects.toThrow('the email is in use');
  });
});

describe('management', () => {
  const CHANGE_METHODS = ['deactivateOperator', 'resetOperator', 'changeOperatorRole'];

  it.each(CHANGE_METHODS)('%s revokes the operator’s sessions', async (method) => {
    const { administrator, operator } = await createManagedOperator();

    await administrator.api[method](operator.id, { role: 'treasuryOperator' });

    await expect(operator.api.getSession()).rejects.toMatchObject({ status: 401 });
  });

  it.each(CHANGE_METHODS)('%s rejects the administrator’s own account', async (method) => {
    const { api, id } = await createTestOperator('administrator');

    await expect(api[method](id, { role: 'supportOperator' })).rejects.toMatchObject({ code: 'own_operator_account' });
  });

  it.each(['deactivateOperator', 'resetOperator'])('%s invalidates the credentials', async (method) => {
    const { administrator, operator } = await createManagedOperator();
    await advanceTime({ seconds: 30 });

    await administrator.api[method](operator.id);

    await expect(signInOperator(operator)).rejects.toMatchObject({ code: 'wrong_credentials' });
  });

  it('readmits a deactivated operator through a reset', async () => {
    const { administrator, operator } = await createManagedOperator();
    await administrator.api.deactivateOperator(operator.id);

    const invitation = await administrator.api.resetOperator(operator.id);

    expect(await activateOperator(invitation)).toMatchObject({ id: operator.id, status: 'active' });
  });

  it('keeps one of two administrators who deactivate each other', async () => {
    const first = await createTestOperator('administrator');
    const second = await createTestOperator('administrator');

    const results = await Promise.allSettled([
      first.api.deactivateOperator(second.id),
      second.api.deactivateOperator(first.id),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('continues the list at the cursor', async () => {
    const { administrator } = await createManagedOperator();
    const { items } = await administrator.api.listOperators({ limit: 2 });
    const { nextCursor } = await administrator.api.listOperators({ limit: 1 });

    const secondPage = await administrator.api.listOperators({ limit: 1, cursor: nextCursor });

    expect(secondPage.items).toEqual([items[1]]);
  });
});

describe('confirmation', () => {
  it('by an independent administrator removes the sponsor', async () => {
    const { operator } = await createManagedOperator();
    const { api } = await createTestOperator('administrator');

    expect(await api.confirmOperator(operator.id)).toMatchObject({ sponsorName: null });
  });

  it('is rejected for the sponsor', async () => {
    const { administrator, operator } = await createManagedOperator();

    const response = administrator.api.confirmOperator(operator.id);

    await expect(response).rejects.toMatchObject({ code: 'second_administrator_required' });
  });

  it.each(['confirmOperator', 'resetOperator', 'deactivateOperator', 'issueAtmCredential'])(
    'of an invited administrator must precede %s',
    async (method) => {
      const { administrator, operator } = await createManagedOperator();
      const { api } = await activateOperator(await inviteOperator(administrator, 'administrator'));

      await expect(api[method](operator.id)).rejects.toMatchObject({ code: 'administrator_not_confirmed' });
    },
  );

  it('of an invited administrator must precede an invitation', async () => {
    const { operator } = await createManagedOperator('administrator');

    await expect(inviteOperator(operator)).rejects.toMatchObject({ code: 'administrator_not_confirmed' });
  });

  it('is rejected before the activation', async () => {
    const { invitation } = await createInvitation();
    const { api } = await createTestOperator('administrator');

    await expect(api.confirmOperator(invitation.operator.id)).rejects.toMatchObject({ code: 'operator_not_active' });
  });

  it('is undone by a reset', async () => {
    const { administrator } = await createInvitation();
    const confirmedOperator = await createTestOperator('supportOperator');

    const { operator } = await administrator.api.resetOperator(confirmedOperator.id);

    expect(operator.sponsorName).toBe('Gabriela Ayala');
  });
});
