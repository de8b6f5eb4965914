import type { Invoice } from '@wallet/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { useWallet } from '../wallet/index.ts';
import { ReceiveAsRow } from './ReceiveAsRow.tsx';

/** Shows the balance that a payment to `invoice` will be credited to, and lets the user override it. */
export function InvoiceCurrencyCard({ invoice }: { invoice: Invoice }): ReactNode {
  const navigation = useAppNavigation();
  const { data: wallet } = useWallet();
  const receiveAs = invoice.receiveAs ?? wallet?.receiveAs;
  return (
    receiveAs && (
      <Card hasRows>
        <ReceiveAsRow currency={receiveAs} onPress={() => navigation.navigate('ReceiveAsOverride', { receiveAs })} />
      </Card>
    )
  );
}
