import type { FleetAtm } from '@wallet/api/console';
import type { Tone } from '../../ui/theme.ts';

export const ATM_STATUSES = ['inService', 'noCash', 'offline', 'noCredential'] as const;
type AtmStatus = (typeof ATM_STATUSES)[number];

export const ATM_STATUS_TONES: Record<AtmStatus, Tone> = {
  inService: 'success',
  noCash: 'warning',
  offline: 'danger',
  noCredential: 'neutral',
};

export function getAtmStatus({ hasCredential, isInService, cashAvailable }: FleetAtm): AtmStatus {
  if (!hasCredential) {
    return 'noCredential';
  }
  if (!isInService) {
    return 'offline';
  }
  return cashAvailable ? 'inService' : 'noCash';
}
