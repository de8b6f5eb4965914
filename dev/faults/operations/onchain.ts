import type { Currency } from '@wallet/domain';
import { sumAmounts } from '../../fakes/lnd/coins.ts';
import { callApi } from '../client.ts';
import { type AuditCheck, isAcknowledged } from '../record.ts';
import type { Operation } from '../simulation.ts';
import type { Wallet } from '../wallets.ts';
import { pickAmount, pickCurrency, pickOtherWallet, pickWallet } from './choices.ts';
import { expectDollarCost } from './lightning-sends.ts';
import { buildInAppReceipt, buildReceipt, expectDebit, previewTransfer, submitTransfer } from './payments.ts';

async function createAddress(operation: Operation, recipient: Wallet): Promise<string> {
  const { address } = await callApi(operation, recipient.owner.token, (api) =>
    api.createInvoice({ walletId: recipient.id, rail: 'onchain', note: operation.note }),
  );
  return address as string;
}

/** Pays a deposit address with one or two outputs. Some senders replace the transaction before it confirms. */
export async function depositOnchain(operation: Operation): Promise<AuditCheck> {
  const { context, random, scheduler } = operation;
  const { lnd } = context.fakes;
  const recipient = pickWallet(operation);
  const address = await createAddress(operation, recipient);
  const amountSats = pickAmount(operation, 'BTC');
  const outputs = [
    { address, amountSats },
    { address, amountSats: 2 * amountSats },
  ];
  const txid = await lnd.payAddresses(outputs.slice(0, random.pickInteger(1, 2)));
  if (random.pickBoolean(20)) {
    scheduler.scheduleTask(random.pickInteger(0, 100), async () => {
      if (lnd.state.transactions.get(txid)?.block === null) {
        await lnd.replaceTransaction(txid, outputs.slice(random.pickInteger(1, 2)));
      }
    });
  }

  return (audit) => {
    const finalOutputs = audit.state.chainOutputsByAddress.get(address) ?? [];
    audit.expectReceipts(
      recipient,
      finalOutputs.map((output) => buildReceipt(recipient, 'BTC', output.amountSats)),
    );
    return finalOutputs.length > 0;
  };
}

export async function withdrawOnchain(operation: Operation, currency: Currency): Promise<AuditCheck> {
  const destination = operation.context.fakes.lnd.createAddress();
  const speed = operation.random.pickItem(['fast', 'standard', 'slow']);
  const request = { destination, currency, amount: pickAmount(operation, currency), speed };
  const transfer = await submitTransfer(operation, await previewTransfer(operation, pickWallet(operation), request));

  return (audit) => {
    const sentSats = sumAmounts(audit.state.chainOutputsByAddress.get(destination) ?? []);
    const expectedSats = transfer.preview.counterAmount ?? request.amount;
    if (sentSats > 0 && sentSats !== expectedSats) {
      audit.addViolation(`address=${destination} has received sentSats=${sentSats}, expected ${expectedSats}`);
    }
    if (audit.expectCompletion([transfer], sentSats > 0)) {
      expectDebit(audit, transfer);
    } else if (currency === 'USD') {
      expectDollarCost(audit, transfer, 0);
    }
    return sentSats > 0;
  };
}

/** Pays another wallet's deposit address, which settles in the ledger. */
export async function payOwnAddress(operation: Operation): Promise<AuditCheck> {
  const recipient = pickWallet(operation);
  const currency = pickCurrency(operation);
  const request = {
    destination: await createAddress(operation, recipient),
    currency,
    amount: pickAmount(operation, currency),
  };
  const terms = await previewTransfer(operation, pickOtherWallet(operation, recipient), request);
  const transfer = await submitTransfer(operation, terms);

  return (audit) => {
    const isExecuted = isAcknowledged(transfer);
    if (audit.expectCompletion([transfer], isExecuted)) {
      expectDebit(audit, transfer);
    }
    audit.expectReceipts(recipient, isExecuted ? [buildInAppReceipt(recipient, transfer)] : []);
    return isExecuted;
  };
}
