import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../../api/use-api.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { LastPhotoStep } from '../identity/index.ts';
import { buildVerificationKey } from './verification.ts';

export function TaxCardPhotoScreen({ navigation, route }: ScreenProps<'TaxCardPhoto'>): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const { businessId } = route.params;

  async function requestVerification(documentPhoto: string): Promise<void> {
    try {
      await api.requestBusinessVerification(businessId, { documentPhoto });
    } finally {
      // A request whose response was lost may have succeeded.
      await queryClient.invalidateQueries({ queryKey: buildVerificationKey(businessId) });
    }
    navigation.goBack();
  }
  return <LastPhotoStep kind="taxCard" onSubmit={requestVerification} />;
}
