import { buildKycRequest } from '@wallet/dev/sample-data/identity.ts';
import { beforeEach, describe, expect, it } from 'vitest';
import { PHOTO, requestDeletion, requestLostPhone, requestPinReset } from '../../../test/accounts.ts';
import { createOwner } from '../../../test/businesses.ts';
import { createTestOperator, listAuditEvents } from '../../../test/operators.ts';
import { countConcurrentOutcomes } from '../../../test/requests.ts';
import { createTestUser, testContext } from '../../../test/test-server.ts';

const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reason: 'unreadablePhoto' };

let operator, api;
beforeEach(async () => {
  operator = await createTestOperator('supportOperator');
  api = operator.api;
});

async function findCase(listCases, { userId }) {
  return (await listCases({ limit: 100 })).items.find((reviewCase) => reviewCase.userId === userId);
}

async function createKycCase(overrides) {
  const user = await createTestUser({ kycStatus: 'rejected' });
  await user.api.submitKyc(buildKycRequest(overrides));
  return { ...(await findCase(api.listKycCases, user)), user };
}

async function createRecoveryCase() {
  const user = await createTestUser();
  const session = await requestPinReset(user);
  return { id: session.recovery.id, user, session };
}

function requestVerification(owner) {
  return owner.api.requestBusinessVerification(owner.business.id, { documentPhoto: PHOTO });
}

async function createBusinessCase(overrides) {
  const user = await createOwner(overrides);
  await requestVerification(user);
  return { ...(await findCase(api.listBusinessCases, user)), user };
}

describe.each([
  { queue: 'Kyc', tableName: 'kycSubmissions', createCase: createKycCase, conflictCode: 'kyc_already_decided' },
  {
    queue: 'Recovery',
    tableName: 'recoveries',
    createCase: createRecoveryCase,
    conflictCode: 'recovery_already_decided',
  },
  {
    queue: 'Business',
    tableName: 'businessVerifications',
    createCase: createBusinessCase,
    conflictCode: 'case_already_decided',
  },
])('$queue queue', ({ queue, tableName, createCase, conflictCode }) => {
  it('accepts one of two operators’ concurrent decisions', async () => {
    const { id } = await createCase();
    const clients = [api, (await createTestOperator('supportOperator')).api];

    const outcomes = await countConcurrentOutcomes(2, (index) =>
      clients[index][`decide${queue}Case`](id, [APPROVAL, REJECTION][index]),
    );

    expect(outcomes).toEqual({ ok: 1, [conflictCode]: 1 });
  });

  it('returns a photo as a JPEG data URL', async () => {
    const { dataUrl } = await api[`get${queue}Photo`]((await createCase()).id, 'selfie');

    expect(dataUrl).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  });

  it('audits each view of a photo', async () => {
    const { id, user } = await createCase();

    await api[`get${queue}Photo`](id, 'selfie');
    await api[`get${queue}Photo`](id, 'selfie');

    const expectedEvent = { action: 'photo.view', targetId: user.userId, details: { caseId: id } };
    expect(await listAuditEvents({ operatorId: operator.id })).toMatchObject([expectedEvent, expectedEvent]);
  });

  it('lists each case once across pages', async () => {
    await createCase();
    await createCase();
    const listCases = api[`list${queue}Cases`];

    const firstPage = await listCases({ limit: 1 });
    const secondPage = await listCases({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual((await listCases()).items);
  });

  it('continues the list at a cursor whose case was deleted', async () => {
    await createCase();
    await createCase();
    const listCases = api[`list${queue}Cases`];
    const { items, nextCursor } = await listCases({ limit: 1 });
    const [, ...laterCases] = (await listCases()).items;

    await testContext.database.deleteFrom(tableName).where('id', '=', items[0].id).execute();

    expect((await listCases({ cursor: nextCursor })).items).toEqual(laterCases);
  });

  it('accepts the id of a case as the cursor', async () => {
    await createCase();
    await createCase();
    const listCases = api[`list${queue}Cases`];
    const [firstCase, ...laterCases] = (await listCases()).items;

    expect((await listCases({ cursor: firstCase.id })).items).toEqual(laterCases);
  });
});

describe('KYC case', () => {
  it.each([
    { decision: APPROVAL, expectedUser: { kycStatus: 'approved' } },
    { decision: REJECTION, expectedUser: { kycStatus: 'rejected', kycRejectionReason: 'unreadablePhoto' } },
  ])('makes the user $decision.status', async ({ decision, expectedUser }) => {
    const { id, user } = await createKycCase();

    await api.decideKycCase(id, decision);

    expect(await user.api.getUser()).toMatchObject(expectedUser);
  });

  it.each([
    ['approved', true],
    ['pending', true],
    ['rejected', false],
  ])('with the national ID of a user who is %s has the duplicate flag %s', async (kycStatus, expectedFlag) => {
    const { nationalId } = await createTestUser({ kycStatus });

    expect((await createKycCase({ nationalId })).hasDuplicateNationalId).toBe(expectedFlag);
  });

  it('names the other holder of its national ID', async () => {
    const { nationalId, userId } = await createTestUser();
    const { id } = await createKycCase({ nationalId });

    expect(await api.getKycCase(id)).toMatchObject({ nationalId, duplicates: [{ userId, status: 'approved' }] });
  });

  it('with an erased user’s national ID is no duplicate', async () => {
    const user = await createTestUser();
    await requestDeletion(user);
    await api.eraseUser(user.userId);

    expect((await createKycCase({ nationalId: user.nationalId })).hasDuplicateNationalId).toBe(false);
  });
});

describe('recovery case', () => {
  it('points to the claimed account and its KYC case', async () => {
    const user = await createTestUser();
    const { kycCaseId } = await api.getUser(user.userId);

    const { recovery } = await requestLostPhone(user);

    expect(await api.getRecoveryCase(recovery.id)).toMatchObject({
      type: 'lostPhone',
      accountPhone: user.phone,
      kycCaseId,
    });
  });

  it('shows its approval to the requester', async () => {
    const { id, session } = await createRecoveryCase();

    await api.decideRecoveryCase(id, APPROVAL);

    expect(await session.api.getRecovery()).toMatchObject({ recovery: { status: 'approved' } });
  });
});

describe('business case', () => {
  it('verifies the business when approved', async () => {
    const { id, user } = await createBusinessCase();

    await api.decideBusinessCase(id, APPROVAL);

    expect(await user.api.getBusiness(user.business.id)).toMatchObject({ isVerified: true });
  });

  it('shows the owner the reason of a rejection', async () => {
    const { id, user } = await createBusinessCase();

    await api.decideBusinessCase(id, { status: 'rejected', reason: 'notOwner' });

    expect(await user.api.getBusinessVerification(user.business.id)).toEqual({
      status: 'rejected',
      rejectionReason: 'notOwner',
    });
  });

  it('can be submitted again after a rejection', async () => {
    const { id, user } = await createBusinessCase();
    await api.decideBusinessCase(id, REJECTION);

    expect(await requestVerification(user)).toMatchObject({ status: 'pending' });
  });

  it('cannot be replaced while it is pending', async () => {
    const { user } = await createBusinessCase();

    await expect(requestVerification(user)).rejects.toMatchObject({ code: 'verification_already_requested' });
  });

  it('cannot be approved after the owner changes the tax ID', async () => {
    const { id, user } = await createBusinessCase();

    await user.api.updateBusiness(user.business.id, { taxId: '0614-010100-100-0' });

    await expect(api.decideBusinessCase(id, APPROVAL)).rejects.toMatchObject({ code: 'case_already_decided' });
  });

  describe('with the tax ID of a verified business', () => {
    async function createDuplicateCase() {
      const { id, user } = await createBusinessCase();
      await api.decideBusinessCase(id, APPROVAL);
      return createBusinessCase({ taxId: user.business.taxId });
    }

    it('has the duplicate flag', async () => {
      expect(await createDuplicateCase()).toMatchObject({ hasDuplicateTaxId: true });
    });

    it('cannot be approved', async () => {
      const { id } = await createDuplicateCase();

      await expect(api.decideBusinessCase(id, APPROVAL)).rejects.toMatchObject({ code: 'tax_id_in_use' });
    });
  });

  it('omits the tax ID from the list, which is not audited', async () => {
    expect(await createBusinessCase()).not.toHaveProperty('taxId');
  });

  it('loses its photo when the owner is erased', async () => {
    const { id, user } = await createBusinessCase();
    await requestDeletion(user);

    await api.eraseUser(user.userId);

    await expect(api.getBusinessPhoto(id)).rejects.toMatchObject({ code: 'not_found' });
  });
});
