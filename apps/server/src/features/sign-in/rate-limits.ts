import type { Context } from '../../context.ts';
import { enforceRateLimit, getIpSubject, type RateLimit } from '../../http/rate-limit.ts';

const PHONE_LIMITS: RateLimit[] = [
  { name: 'codeRequestByPhone', maxRequestCount: 5, windowSeconds: 15 * 60 },
  { name: 'dailyCodeRequestByPhone', maxRequestCount: 20, windowSeconds: 86_400 },
];

export async function enforcePhoneLimits(context: Context, phone: string): Promise<void> {
  for (const limit of PHONE_LIMITS) {
    await enforceRateLimit(context, limit, phone);
  }
}

export function enforceIpLimit(
  context: Context,
  name: 'codeRequestByIp' | 'codeCheckByIp',
  ipAddress: string,
): Promise<void> {
  const limit = { name, maxRequestCount: context.config.hourlySignInLimitPerIp, windowSeconds: 3600 };
  return enforceRateLimit(context, limit, getIpSubject(ipAddress));
}
