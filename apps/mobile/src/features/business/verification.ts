import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BusinessVerification } from '@wallet/api';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { BUSINESS_QUERY_KEY } from '../../session/use-business.ts';
import type { Tone } from '../../ui/tokens.ts';
import { KYC_APPEARANCES } from '../identity/index.ts';

export function buildVerificationKey(businessId: string): QueryKey {
  return [...BUSINESS_QUERY_KEY, 'verification', businessId];
}

/** Returns the state of a business's verification, and polls while an operator's decision is outstanding. */
export function useVerification(businessId: string): UseQueryResult<BusinessVerification> {
  const api = useApi();
  return useQuery({
    queryKey: buildVerificationKey(businessId),
    queryFn: () => api.getBusinessVerification(businessId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}

export function getVerificationAppearance(status: BusinessVerification['status']): { icon: LucideIcon; tone: Tone } {
  const { icon, tone } = KYC_APPEARANCES[status];
  return status === 'none' ? { icon: BadgeCheck, tone: 'primary' } : { icon, tone };
}
