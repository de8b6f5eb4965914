import { useEffect } from 'react';
import { useDevice } from '../../device/device-services.ts';
import { useOpenCashCodes } from './cash-code-queries.ts';
import { useAtms } from './queries.ts';
import { storeCashCodes } from './stored-cash-codes.ts';

const ATM_PREFETCH_INTERVAL_MS = 24 * 3_600_000;

/** Keeps the ATM list and the open cash codes on the phone, for a visit to an ATM without a connection. */
export function OfflineAtmData(): null {
  const { secureStorage } = useDevice();
  const cashCodes = useOpenCashCodes();
  useAtms({ staleTime: ATM_PREFETCH_INTERVAL_MS });
  useEffect(() => {
    if (cashCodes) {
      void storeCashCodes(secureStorage, cashCodes);
    }
  }, [cashCodes, secureStorage]);
  return null;
}
