import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { activateOperator, createTestOperator, inviteOperator, listAuditEvents } from '../../../test/operators.ts';
import { advanceTime, createTestUser, testContext } from '../../../test/test-server.ts';

async function freezeNewUser(reason = 'Fraud report') {
  const operator = await createTestOperator('supportOperator');
  const user = await createTestUser();
  await operator.api.freezeWallet(user.walletId, { reason });
  return { operator, user };
}

it.each(["update audit_events set details = '{}'", 'delete from audit_events', 'truncate audit_events'])(
  'rejects the statement: %s',
  async (statement) => {
    await expect(sql.raw(statement).execute(testContext.database)).rejects.toThrow('append-only');
  },
);

it('records who did what to whom', async () => {
  const { operator, user } = await freezeNewUser();

  expect(await listAuditEvents({ operatorId: operator.id })).toMatchObject([
    {
      action: 'wallet.freeze',
      operatorEmail: operator.email,
      ipAddress: '127.0.0.1',
      targetId: user.userId,
      details: { walletId: user.walletId, reason: 'Fraud report' },
    },
  ]);
});

it('rolls an action back if its event cannot be stored', async () => {
  const { api } = await createTestOperator('supportOperator');
  const user = await createTestUser();
  await sql`alter table audit_events add constraint fault check (false) not valid`.execute(testContext.database);
  onTestFinished(() => sql`alter table audit_events drop constraint fault`.execute(testContext.database));

  await expect(api.freezeWallet(user.walletId, { reason: 'Fraud report' })).rejects.toMatchObject({ status: 500 });
  expect(await user.api.getWallet()).toMatchObject({ isFrozen: false });
});

describe('content', () => {
  it.each([
    ['DUI 12345678-4.', 'DUI [ID].'],
    ['dui:123456784', 'dui:[ID]'],
    ['NIT 0614-010100-001-9', 'NIT [ID]'],
    ['see 12345678-4123-4123-8123-123456789012', 'see 12345678-4123-4123-8123-123456789012'],
  ])('has the reason %j as %j', async (reason, expectedReason) => {
    const { operator } = await freezeNewUser(reason);

    const [event] = await listAuditEvents({ operatorId: operator.id });

    expect(event.details.reason).toBe(expectedReason);
  });

  it('omits the national ID of a search', async () => {
    const operator = await createTestOperator('supportOperator');

    await operator.api.searchUsers({ query: (await createTestUser()).nationalId });

    const [event] = await listAuditEvents({ operatorId: operator.id });
    expect(event.details).toEqual({ matchedBy: 'nationalId', matchCount: 1 });
  });

  it('omits every token and credential', async () => {
    const administrator = await createTestOperator('administrator');
    const invitation = await inviteOperator(administrator);
    const { token, password, totpSecret } = await activateOperator(invitation);
    const atm = await administrator.api.createAtm({
      name: 'Plaza',
      address: 'Centro',
      lat: 13,
      lng: -89,
      hours: '06:00-20:00',
    });
    const { credential } = await administrator.api.issueAtmCredential(atm.id);

    const log = JSON.stringify(await listAuditEvents());

    const secrets = [invitation.activationToken, token, password, totpSecret, credential];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});

describe('search', () => {
  it('combines the target in any case with the action', async () => {
    const { user } = await freezeNewUser();

    const events = await listAuditEvents({ targetId: ` ${user.userId.toUpperCase()}`, action: 'wallet.freeze' });

    expect(events).toMatchObject([{ action: 'wallet.freeze', targetId: user.userId }]);
  });

  it('includes the start of a period and excludes its end', async () => {
    await advanceTime({ minutes: 1 });
    const from = testContext.clock.getNow().toISOString();
    await freezeNewUser('first');
    await advanceTime({ minutes: 1 });
    const to = testContext.clock.getNow().toISOString();
    await freezeNewUser('second');

    expect(await listAuditEvents({ from, to, action: 'wallet.freeze' })).toMatchObject([
      { details: { reason: 'first' } },
    ]);
  });

  it('pages events of the same instant, newest first', async () => {
    await freezeNewUser('first');
    await freezeNewUser('second');
    const query = { action: 'wallet.freeze', limit: 1 };

    const [newestEvent] = await listAuditEvents(query);
    const [nextEvent] = await listAuditEvents({ ...query, cursor: newestEvent.id });

    expect([newestEvent.details.reason, nextEvent.details.reason]).toEqual(['second', 'first']);
  });
});
