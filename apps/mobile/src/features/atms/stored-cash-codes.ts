import { useQuery } from '@tanstack/react-query';
import type { CashCode } from '@wallet/api';
import { useEffect } from 'react';
import { useDevice } from '../../device/device-services.ts';
import { useSession } from '../../session/session-store.ts';
import type { KeyValueStorage } from '../../state/load-persisted-store.ts';

// Cash codes are secrets, so their offline copy is in the secure store and not in the query cache.

const STORAGE_KEY = 'cashCodes';
/** Keeps the value below 2 KB, above which some phones' secure stores reject it. */
const MAX_STORED_CODE_COUNT = 8;

export function storeCashCodes(secureStorage: KeyValueStorage, cashCodes: CashCode[]): Promise<void> {
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(cashCodes.slice(0, MAX_STORED_CODE_COUNT)));
}

/** Returns the codes that were stored when the app started. */
export function useStoredCashCodes(): CashCode[] | undefined {
  const { secureStorage } = useDevice();
  return useQuery({
    queryKey: ['storedCashCodes'],
    queryFn: async () => JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]') as CashCode[],
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}

export function useEraseCashCodesAtSignOut(): void {
  const { secureStorage } = useDevice();
  const isSignedOut = useSession() === null;
  useEffect(() => {
    if (isSignedOut) {
      void secureStorage.removeItem(STORAGE_KEY);
    }
  }, [isSignedOut, secureStorage]);
}
