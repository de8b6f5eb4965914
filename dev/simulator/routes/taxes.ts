import { amountSchema, taxIdSchema } from '@wallet/api/schemas';
import type { Server } from '@wallet/server/http/server.ts';
import { z } from 'zod';
import type { DevContext } from '../../dev-context.ts';
import { ORDER_OUTCOMES } from '../../fakes/order-outcomes.ts';

const MAX_LISTED_FORM_COUNT = 8;

const formChangesSchema = z
  .object({ amountDueCents: amountSchema, isPaid: z.boolean(), outcome: z.enum(ORDER_OUTCOMES) })
  .partial();

export function registerTaxRoutes(simulator: Server, { fakes: { tax } }: DevContext): void {
  simulator.get('/tax', () => ({
    isAvailable: tax.server.isAvailable,
    forms: tax.state.forms.slice(-MAX_LISTED_FORM_COUNT).reverse(),
  }));

  simulator.put('/tax', {
    schema: { body: z.object({ isAvailable: z.boolean() }) },
    handler: ({ body }) => {
      tax.server.isAvailable = body.isAvailable;
      return body;
    },
  });

  simulator.post('/tax/forms', {
    schema: { body: formChangesSchema.extend({ taxId: taxIdSchema, amountDueCents: amountSchema }) },
    handler: async ({ body }) => {
      const { formNumber, period } = await tax.issueForm(body);
      return { formNumber, period };
    },
  });

  simulator.patch('/tax/forms', {
    schema: { body: formChangesSchema.extend({ formNumber: z.string() }) },
    handler: async ({ body: { formNumber, ...changes } }) => {
      await tax.updateForm(formNumber, changes);
      return {};
    },
  });
}
