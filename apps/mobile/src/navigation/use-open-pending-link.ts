import { isPaymentUri } from '@wallet/domain';
import { useEffect } from 'react';
import { useAppNavigation } from '../routes/index.ts';
import { createRequiredContext } from '../state/create-required-context.ts';

/** The last link that opened the app. It waits here until a user is signed in. */
interface PendingLink {
  url: string | null;
  clearUrl: () => void;
}

const [PendingLinkContext, usePendingLink] = createRequiredContext<PendingLink>('PendingLink');
export { PendingLinkContext };

/** Opens Send for a pending payment link, and discards any other link. */
export function useOpenPendingLink(): void {
  const navigation = useAppNavigation();
  const { url, clearUrl } = usePendingLink();
  useEffect(() => {
    if (url && isPaymentUri(url)) {
      navigation.push('SendRecipient', { destination: url });
    }
    clearUrl();
  }, [clearUrl, navigation, url]);
}
