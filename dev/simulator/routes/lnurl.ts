import { amountSchema, noteSchema } from '@wallet/api/schemas';
import { parseDestination } from '@wallet/domain';
import { reconcileInvoice } from '@wallet/server/features/lightning/index.ts';
import { createAddressInvoice } from '@wallet/server/features/lightning-addresses/index.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { payLinkSchema, withdrawLinkSchema } from '../../fakes/lnurl/links.ts';

const addressPaymentSchema = z.object({
  address: z.string(),
  amountSats: amountSchema,
  comment: noteSchema.optional(),
});

/** Pays a Lightning address, LNURL or username of this ledger from the outside wallet. It requests no URL. */
async function payOwnAddress(
  context: DevContext,
  { address, amountSats, comment }: z.infer<typeof addressPaymentSchema>,
): Promise<{ paymentHash: string }> {
  const ownDomain = context.config.lightningAddressUrl.host;
  const destination = parseDestination(address, { network: 'regtest', ownDomain });
  if (destination.type !== 'username') {
    throw new ApiError('invalid_lightning_address', `address=${address} is not at domain=${ownDomain}`);
  }
  const { pr: invoice } = await createAddressInvoice(
    context,
    { name: destination.username, ipSubject: 'simulator' },
    { amount: String(amountSats * 1000), comment },
  );
  const paymentHash = await context.fakes.lnd.payInvoice({ invoice });
  await reconcileInvoice(context, paymentHash);
  return { paymentHash };
}

export function registerLnurlRoutes(simulator: Server, context: DevContext): void {
  const { lnurl } = context.fakes;

  simulator.post('/lnurl/pay-links', {
    schema: { body: payLinkSchema },
    handler: ({ body }) => lnurl.createPayLink(body),
  });

  simulator.post('/lnurl/withdraw-links', {
    schema: { body: withdrawLinkSchema },
    handler: ({ body }) => lnurl.createWithdrawLink(body),
  });

  simulator.get('/lnurl/callbacks', () => ({ items: lnurl.listPayCallbacks() }));

  simulator.post('/lnurl/payments', {
    schema: { body: addressPaymentSchema },
    handler: ({ body }) => payOwnAddress(context, body),
  });
}
