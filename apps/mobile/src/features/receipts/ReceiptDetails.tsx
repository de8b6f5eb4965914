import type { ColorName } from '@wallet/presentation';
import type { ReactNode } from 'react';
import { AddressCard } from '../../ui/AddressCard.tsx';
import { AmountSummary } from '../../ui/AmountSummary.tsx';
import { Card, Divider } from '../../ui/Card.tsx';
import { CopyableRow, DetailRow } from '../../ui/DetailRow.tsx';
import type { Receipt } from './receipt.ts';

interface ReceiptDetailsProps {
  receipt: Receipt;
  icon?: ReactNode;
  amountColor?: ColorName;
  /** Shown between the amount and the fields. */
  children?: ReactNode;
}

export function ReceiptDetails({ receipt, icon, amountColor, children }: ReceiptDetailsProps): ReactNode {
  const { address, fields, identifiers, ...summary } = receipt;
  return (
    <>
      <AmountSummary {...summary} icon={icon} amountColor={amountColor} />
      {children}
      {address && <AddressCard label={address.label} address={address.value} />}
      <Card hasRows>
        {fields.map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
        <Divider />
        {identifiers.map((field) => (
          <CopyableRow key={field.label} {...field} />
        ))}
      </Card>
    </>
  );
}
