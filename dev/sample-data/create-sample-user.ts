import type { KycRequest } from '@wallet/api';
import type { Balances, KycRejectionReason } from '@wallet/domain';
import { createSession, requireSession } from '@wallet/server/auth/sessions.ts';
import type { Context } from '@wallet/server/context.ts';
import { decideKyc, submitKyc } from '@wallet/server/features/kyc/index.ts';
import { completeSignUp } from '@wallet/server/features/sign-in/index.ts';
import { findOrCreateUser, getUser } from '@wallet/server/features/users/index.ts';
import { changeUsername } from '@wallet/server/features/wallets/index.ts';
import type { DevContext } from '../dev-context.ts';
import { fundWallet } from './funds.ts';
import { hashSampleSecret } from './hash-sample-secret.ts';
import { buildKycRequest, generatePhone } from './identity.ts';
import { SAMPLE_PIN } from './sample-pin.ts';

export interface SampleUserOptions extends Partial<Balances> {
  phone?: string;
  fullName?: string;
  username?: string;
  kycStatus?: 'pending' | 'approved' | 'rejected';
  kycRejectionReason?: KycRejectionReason;
  identity?: KycRequest;
}

export interface SampleUser {
  userId: string;
  walletId: string;
  token: string;
  pin: string;
  phone: string;
  username: string;
  nationalId: string;
}

async function generateUnusedPhone(context: Context): Promise<string> {
  const phone = generatePhone();
  const user = await context.database.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst();
  return user ? generateUnusedPhone(context) : phone;
}

/** Takes a new user through the sign-up use cases. By default the user is approved, with an unlocked session. */
export async function createSampleUser(context: DevContext, options: SampleUserOptions = {}): Promise<SampleUser> {
  const { phone = await generateUnusedPhone(context), fullName, kycStatus = 'approved' } = options;
  const now = context.clock.getNow();
  const token = await context.database
    .transaction()
    .execute(async (dbTransaction) =>
      createSession(dbTransaction, await findOrCreateUser(dbTransaction, phone, now), now),
    );
  const session = await requireSession(context, token);
  const { userId, personalWalletId: walletId } = session;

  const kycRequest = options.identity ?? buildKycRequest(fullName ? { fullName } : {});
  const submissionId = await submitKyc(context, session, kycRequest);
  const pinHash = await hashSampleSecret(SAMPLE_PIN, context.config.pinPepper);
  await completeSignUp(context, session, { pin: SAMPLE_PIN, pinHash });
  if (kycStatus === 'approved') {
    await decideKyc(context, submissionId, { status: 'approved' });
  } else if (kycStatus === 'rejected') {
    await decideKyc(context, submissionId, {
      status: 'rejected',
      reason: options.kycRejectionReason ?? 'unreadablePhoto',
    });
  }
  if (options.username) {
    await changeUsername(context, walletId, options.username);
  }
  await fundWallet(context, walletId, options);

  const { username } = await getUser(context, session);
  return { userId, walletId, token, pin: SAMPLE_PIN, phone, username, nationalId: kycRequest.nationalId };
}
