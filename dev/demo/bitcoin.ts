import { createInvoice } from '@wallet/server/features/invoices/index.ts';
import { reconcileInvoice } from '@wallet/server/features/lightning/index.ts';
import { scanChain } from '@wallet/server/features/onchain/index.ts';
import { createTransfer } from '@wallet/server/features/transfers/index.ts';
import type { DevContext } from '../dev-context.ts';
import type { DemoEvent } from './demo-event.ts';

const MAX_FEE_SATS = 2000;

async function confirmTransactions(context: DevContext): Promise<void> {
  await context.fakes.lnd.mineBlocks(20);
  await scanChain(context);
}

function buildLightningReceipt(amountSats: number, note: string): DemoEvent['execute'] {
  return async ({ context, session }) => {
    const { paymentRequest } = await createInvoice(context, session, { rail: 'lightning', amountSats, note });
    await reconcileInvoice(context, await context.fakes.lnd.payInvoice({ invoice: paymentRequest }));
  };
}

function buildLightningPayment(amountSats: number, description: string): DemoEvent['execute'] {
  return async ({ context, session, payment }) => {
    const destination = await context.fakes.lnd.createInvoice({
      amountMsat: amountSats * 1000,
      feeMsat: 4000,
      description,
    });
    await createTransfer(context, session, { ...payment, destination, currency: 'BTC', maxFeeAmount: MAX_FEE_SATS });
  };
}

function buildDeposit(amountSats: number): DemoEvent['execute'] {
  return async ({ context, session }) => {
    const { paymentRequest } = await createInvoice(context, session, { rail: 'onchain' });
    await context.fakes.lnd.payAddresses([{ address: paymentRequest, amountSats }]);
    await confirmTransactions(context);
  };
}

function buildWithdrawal(amount: number, note: string): DemoEvent['execute'] {
  return async ({ context, session, payment }) => {
    const request = { ...payment, destination: context.fakes.lnd.createAddress(), amount, note };
    await createTransfer(context, session, { ...request, currency: 'BTC', maxFeeAmount: MAX_FEE_SATS });
    await confirmTransactions(context);
  };
}

export const BITCOIN_EVENTS: DemoEvent[] = [
  { daysAgo: 27, time: '11:15', username: 'ana', execute: buildDeposit(250_000) },
  { daysAgo: 18, time: '19:40', username: 'marta', execute: buildLightningReceipt(300_000, 'Remesa de Luis') },
  { daysAgo: 14, time: '15:05', username: 'ana', execute: buildWithdrawal(150_000, 'Ahorro') },
  { daysAgo: 7, time: '09:30', username: 'marta', execute: buildLightningPayment(7500, 'Recarga de celular') },
  { daysAgo: 5, time: '20:02', username: 'ana', execute: buildLightningReceipt(149_000, 'Remesa de mamá') },
  { daysAgo: 3, time: '08:12', username: 'ana', execute: buildLightningPayment(5200, 'Café El Zonte') },
];
