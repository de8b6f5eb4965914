import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { createSession, requireSession, type Session } from '@wallet/server/auth/sessions.ts';
import { createCashCode, listAtms } from '@wallet/server/features/atms/index.ts';
import { createBusiness, requestVerification } from '@wallet/server/features/businesses/index.ts';
import { requestDeletion } from '@wallet/server/features/deletion/index.ts';
import { submitRecovery } from '@wallet/server/features/recovery/index.ts';
import { subMinutes } from 'date-fns/subMinutes';
import { execaNode } from 'execa';
import type { DevContext } from '../dev-context.ts';
import { redeemCashCode } from '../fakes/atm-machines.ts';
import { createSampleUser, type SampleUser, type SampleUserOptions } from '../sample-data/create-sample-user.ts';
import { generateNationalId } from '../sample-data/identity.ts';
import type { SamplePhotos } from '../sample-data/print-photos.ts';
import { freezeClock } from './freeze-clock.ts';

const PHOTO_SCRIPT_URL = new URL('../sample-data/print-photos.ts', import.meta.url);
const BIRTH_DATE = '1988-09-14';

interface Actor extends SampleUser {
  /** Its clock is frozen at the time of the case. */
  context: DevContext;
  session: Session;
  photos: SamplePhotos;
}

interface ActorOptions extends SampleUserOptions {
  fullName: string;
  minutesAgo: number;
  nationalId?: string;
}

async function createActor(currentContext: DevContext, options: ActorOptions): Promise<Actor> {
  const { fullName, minutesAgo, nationalId = generateNationalId() } = options;
  const context = freezeClock(currentContext, subMinutes(currentContext.clock.getNow(), minutesAgo));
  const { stdout } = await execaNode(PHOTO_SCRIPT_URL, [fullName, nationalId, BIRTH_DATE], { nodeOptions: [] });
  const photos = JSON.parse(stdout) as SamplePhotos;
  const identity = { fullName, nationalId, dob: BIRTH_DATE, idPhoto: photos.idPhoto, selfie: photos.selfie };
  const user = await createSampleUser(context, { ...options, identity });
  return { ...user, context, photos, session: await requireSession(context, user.token) };
}

async function createIdentityCases(context: DevContext): Promise<void> {
  const { nationalId } = await createActor(context, { fullName: 'Ricardo Antonio Solís', minutesAgo: 9000 });
  await createActor(context, { fullName: 'Fátima Linares Mena', minutesAgo: 190, kycStatus: 'pending' });
  await createActor(context, { fullName: 'Ricardo A. Solís', minutesAgo: 130, kycStatus: 'pending', nationalId });
  await createActor(context, { fullName: 'Kevin Josué Peña', minutesAgo: 70, kycStatus: 'pending' });
}

async function createRecoveryCase(currentContext: DevContext): Promise<void> {
  const fullName = 'Blanca Estela Romero';
  const { context, userId, photos } = await createActor(currentContext, { fullName, minutesAgo: 95 });
  const token = await context.database
    .transaction()
    .execute((dbTransaction) => createSession(dbTransaction, userId, context.clock.getNow()));
  const session = await requireSession(context, token);
  await submitRecovery(context, session, { type: 'forgotPin', selfie: photos.laterSelfie });
}

async function createBusinessCase(currentContext: DevContext): Promise<void> {
  const fullName = 'Irma Galdámez';
  const { context, session, nationalId, photos } = await createActor(currentContext, { fullName, minutesAgo: 1500 });
  const business = { legalName: fullName, tradeName: 'Panadería La Espiga', taxId: nationalId };
  const { id } = await createBusiness(context, session, business);
  await requestVerification(context, id, { documentPhoto: photos.taxCard });
}

async function createDeletionCase(currentContext: DevContext): Promise<void> {
  const { context, session, pin } = await createActor(currentContext, { fullName: 'Ulises Campos', minutesAgo: 7400 });
  await requestDeletion(context, session, { pin });
}

async function createOverdueCashCode(currentContext: DevContext): Promise<void> {
  const actorOptions = { fullName: 'Gloria Ventura', minutesAgo: 80, usdCents: 25_000 };
  const { context, session, phone, pin } = await createActor(currentContext, actorOptions);
  const atm = (await listAtms(context)).find(({ cashAvailable }) => cashAvailable);
  assert(atm, 'no ATM has cash');
  const request = {
    id: randomUUID(),
    authorization: { pin },
    atmId: atm.id,
    type: 'withdraw',
    usdCents: 10_000,
  } as const;
  const { code } = await createCashCode(context, session, request);
  assert(code, `cashCodeId=${request.id} is not active`);
  await redeemCashCode(context, { atmId: atm.id, phone, code, usdCents: null });
}

/** Adds sample cases to the console's support queues, once for each database. */
export async function createConsoleCases(context: DevContext): Promise<void> {
  if (await context.stateStore.loadState('hasConsoleCases', false)) {
    return;
  }
  await context.stateStore.saveState('hasConsoleCases', true);
  await createIdentityCases(context);
  await createRecoveryCase(context);
  await createBusinessCase(context);
  await createDeletionCase(context);
  await createOverdueCashCode(context);
}
