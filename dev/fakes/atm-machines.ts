import { randomUUID } from 'node:crypto';
import type { AtmClaim, AtmClaimRequest, AtmHeartbeat, AtmSite } from '@wallet/api';
import { issueAtmCredential } from '@wallet/server/auth/atm-credentials.ts';
import type { Context } from '@wallet/server/context.ts';
import {
  claimCashCode,
  insertAtm,
  listAtmRecords,
  recordHeartbeat,
  reportClaim,
} from '@wallet/server/features/atms/index.ts';

const DEFAULT_SITE: AtmSite = {
  name: 'Kiosco (demo)',
  address: 'San Salvador',
  lat: 13.7,
  lng: -89.21,
  hours: '00:00-24:00',
};

/** Registers a machine, issues its credential and sends its first heartbeat. */
export async function installAtm(
  context: Context,
  { cashAvailable = true, ...site }: Partial<AtmSite & AtmHeartbeat> = {},
): Promise<{ id: string; credential: string }> {
  const id = await insertAtm(context.database, { ...DEFAULT_SITE, ...site });
  await recordHeartbeat(context, id, { cashAvailable });
  return { id, credential: await issueAtmCredential(context.database, id) };
}

/** Repeats every machine's last heartbeat, which keeps it in service. */
export async function sendAtmHeartbeats(context: Context): Promise<void> {
  const atms = await listAtmRecords(context.database);
  for (const { id, cashAvailable } of atms) {
    await recordHeartbeat(context, id, { cashAvailable });
  }
}

interface Redemption extends Omit<AtmClaimRequest, 'id'> {
  atmId: string;
  /** What the machine dispenses or counts. The default is the code's amount; null sends no report. */
  usdCents?: number | null;
}

/** Does what a machine does for one customer: claims the code and reports the result. */
export async function redeemCashCode(
  context: Context,
  { atmId, phone, code, usdCents }: Redemption,
): Promise<AtmClaim> {
  const claim = await claimCashCode(context, atmId, { id: randomUUID(), phone, code });
  if (usdCents === null) {
    return claim;
  }
  // A machine never dispenses more than the claim allows.
  const maxCents = claim.type === 'withdraw' ? claim.usdCents : Infinity;
  return reportClaim(context, { atmId, claimId: claim.id, usdCents: Math.min(usdCents ?? claim.usdCents, maxCents) });
}
