import type { ReactNode } from 'react';
import type { ScreenProps } from '../../routes/index.ts';
import { useOpenDestination } from '../send/index.ts';
import { Scanner } from './Scanner.tsx';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactNode {
  const { walletId, currency } = route.params;
  const { openDestination, errorMessage, isPending } = useOpenDestination({ walletId, currency });
  return <Scanner onText={openDestination} errorMessage={errorMessage} isPending={isPending} />;
}
