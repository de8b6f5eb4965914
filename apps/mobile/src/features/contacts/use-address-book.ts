import { useMutation, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/device-services.ts';
import { usePermission } from '../../device/use-permission.ts';
import { buildContacts, type Contact } from './contact-search.ts';

interface AddressBook {
  contacts: Contact[];
  isLoading: boolean;
  /** True if the user has shared only selected contacts. */
  isLimited: boolean;
  requestMoreContacts: () => void;
}

/** Reads the phone's contacts once the permission is granted. They stay in memory, on the phone. */
export function useAddressBook(): AddressBook {
  const { listEntries, hasLimitedAccess, requestMoreEntries } = useDevice().contacts;
  const isGranted = usePermission('contacts').status === 'granted';
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['contacts'],
    queryFn: async () => ({ contacts: buildContacts(await listEntries()), isLimited: await hasLimitedAccess() }),
    enabled: isGranted,
    networkMode: 'always',
  });
  const accessRequest = useMutation({ mutationFn: () => requestMoreEntries(), onSettled: () => refetch() });

  const { contacts, isLimited } = isGranted && data ? data : { contacts: [], isLimited: false };
  return { contacts, isLimited, isLoading, requestMoreContacts: () => accessRequest.mutate() };
}
