import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient, BitcoinStatus, Recipient } from '@wallet/api';
import { formatPhone, normalizeForSearch, parsePhone } from '@wallet/domain';
import { PERSISTED, POLL_INTERVAL_MS } from '../../api/query-options.ts';
import { useApi } from '../../api/use-api.ts';
import { type AddressBookEntry, useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import { usePause } from '../availability/index.ts';
import { useRate } from '../rates/index.ts';
import { buildLedgerKey } from '../wallet/index.ts';

interface Contact {
  name: string;
  phone: string;
  searchableName: string;
}

export function buildBitcoinStatusQuery(api: ApiClient): FetchQueryOptions<BitcoinStatus> {
  return { ...PERSISTED, queryKey: ['bitcoinStatus'], queryFn: api.getBitcoinStatus };
}

/** Returns the server's bitcoin network and the availability of its node, and polls during an outage. */
export function useBitcoinStatus(): BitcoinStatus | undefined {
  return useQuery({
    ...buildBitcoinStatusQuery(useApi()),
    refetchInterval: ({ state }) => (state.data?.isAvailable ? false : POLL_INTERVAL_MS),
  }).data;
}

/** Returns the cents per BTC at which dollars can pay for bitcoin, or null if the rate is stale or conversions are paused. */
export function useConversionRate(): number | null {
  const { centsPerBtc } = useRate();
  return usePause('conversion') ? null : centsPerBtc;
}

export function useRecentRecipients(walletId?: string): UseQueryResult<Recipient[]> {
  const api = useApi();
  return useQuery({
    ...PERSISTED,
    queryKey: buildLedgerKey('recentRecipients', { walletId }),
    queryFn: async () => (await api.listRecentRecipients({ walletId })).items,
  });
}

/** Returns one contact for each distinct valid number, sorted by name. */
function toContacts(entries: AddressBookEntry[]): Contact[] {
  const contactsByPhone = new Map<string, Contact>();
  for (const { name, phoneNumbers } of entries) {
    for (const phone of phoneNumbers.flatMap((phoneNumber) => parsePhone(phoneNumber) ?? [])) {
      contactsByPhone.set(phone, { name: name || formatPhone(phone), phone, searchableName: normalizeForSearch(name) });
    }
  }
  return [...contactsByPhone.values()].sort((first, second) => (first.searchableName < second.searchableName ? -1 : 1));
}

/** Returns the contacts whose name or number contains `searchText`. The address book stays in memory, on the phone. */
export function useContacts(searchText: string): { contacts: Contact[]; isLoading: boolean } {
  const { listEntries } = useDevice().contacts;
  const isGranted = usePermission('contacts').status === 'granted';
  const { data, isLoading } = useQuery({
    queryKey: ['contacts'],
    queryFn: async () => toContacts(await listEntries()),
    enabled: isGranted,
    networkMode: 'always',
  });

  const name = normalizeForSearch(searchText);
  const number = name.replace(/[ ()-]/g, '');
  const contacts = isGranted && data ? data : [];
  return {
    contacts: contacts.filter((contact) => contact.searchableName.includes(name) || contact.phone.includes(number)),
    isLoading,
  };
}
