import type { DailyLimits, WalletSelector } from '@wallet/api';
import { getStartOfLocalDay } from '@wallet/domain';
import { addHours } from 'date-fns/addHours';
import type { Session } from '../../auth/sessions.ts';
import { selectWallet } from '../../auth/wallet-access.ts';
import type { Context } from '../../context.ts';
import { getSendLimit } from '../bitcoin/index.ts';
import { getConversionLimit } from '../conversions/index.ts';

export async function getDailyLimits(
  { database, clock }: Context,
  session: Session,
  selector: WalletSelector,
): Promise<DailyLimits> {
  const walletId = await selectWallet(database, session, selector);
  const now = clock.getNow();
  return {
    conversion: await getConversionLimit(database, walletId, now),
    bitcoinSend: await getSendLimit(database, walletId, now),
    resetsAt: addHours(getStartOfLocalDay(now), 24).toISOString(),
  };
}
