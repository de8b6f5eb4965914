import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Invoice } from '@wallet/api';
import { useState } from 'react';
import { useApi } from '../../api/use-api.ts';
import { submitWithdrawInvoice } from '../../lnurl/lnurl-client.ts';
import type { ReceiveRoutes } from '../../routes/receive.ts';
import { useInvoiceUpdates } from '../receive/index.ts';

interface Redemption {
  /** Followed even after `submission` fails, because a service whose response was lost can still pay. */
  invoice: Invoice | undefined;
  /** Its variable is the amount in sats. */
  submission: UseMutationResult<void, Error, number>;
}

/** Creates an invoice and asks an LNURL-withdraw service to pay it. A retry submits the same invoice. */
export function useRedemption({ walletId, withdrawRequest }: ReceiveRoutes['Redeem']): Redemption {
  const api = useApi();
  const [createdInvoice, setCreatedInvoice] = useState<Invoice>();
  const submission = useMutation({
    async mutationFn(amountSats: number) {
      const note = withdrawRequest.description;
      const invoice = createdInvoice ?? (await api.createInvoice({ walletId, rail: 'lightning', amountSats, note }));
      setCreatedInvoice(invoice);
      await submitWithdrawInvoice(withdrawRequest, invoice.paymentRequest);
    },
  });
  return { invoice: useInvoiceUpdates(createdInvoice, true), submission };
}
