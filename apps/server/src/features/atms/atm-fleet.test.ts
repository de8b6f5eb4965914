import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createTestOperator } from '../../../test/operators.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestClient } from '../../../test/test-server.ts';

let api, site;
beforeEach(async () => {
  ({ api } = await createTestOperator('administrator'));
  site = { name: `Plaza ${randomUUID()}`, address: '1ª Calle Poniente', lat: 13.7, lng: -89.2, hours: '06:00-20:00' };
});

function sendHeartbeat({ credential }) {
  return createTestClient(credential).sendAtmHeartbeat({ cashAvailable: true });
}

it('adds a machine without a credential', async () => {
  expect(await api.createAtm(site)).toMatchObject({ ...site, hasCredential: false, lastHeartbeatAt: null });
});

it('adds one of several machines with the same name', async () => {
  expect(await countConcurrentOutcomes(3, () => api.createAtm(site))).toEqual({ ok: 1, atm_name_taken: 2 });
});

it('edits a machine', async () => {
  const { id } = await api.createAtm(site);

  expect(await api.updateAtm(id, { ...site, hours: '00:00-24:00' })).toMatchObject({ id, hours: '00:00-24:00' });
});

it('lists the last heartbeat', async () => {
  const { id } = await api.createAtm(site);

  await sendHeartbeat(await api.issueAtmCredential(id));

  const { items } = await api.listAtms();
  expect(items.find((atm) => atm.id === id)).toMatchObject({
    isInService: true,
    lastHeartbeatAt: '2027-01-05T15:00:00.000Z',
  });
});

it.each(['issueAtmCredential', 'revokeAtmCredential'])('%s invalidates the previous credential', async (method) => {
  const { id } = await api.createAtm(site);
  const previousCredential = await api.issueAtmCredential(id);

  await api[method](id);

  await expect(sendHeartbeat(previousCredential)).rejects.toMatchObject({ status: 401 });
});
