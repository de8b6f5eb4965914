import { onTestFinished, vi } from 'vitest';
import { requireSession } from '../src/auth/sessions.ts';
import { getInvoice } from '../src/features/invoices/get-invoice.ts';
import { createInvoiceListener } from '../src/features/invoices/invoice-changes.ts';
import { testContext } from './test-server.ts';

/** Longer than the timeout of a test, so only a change ends the wait. The route allows only a few seconds. */
const TIMEOUT_SECONDS = 900;

/** Starts a wait for an invoice on its own database connection. Resolves when it has subscribed to changes. */
export async function startInvoiceWait({ token }, id) {
  const listener = createInvoiceListener(testContext);
  onTestFinished(listener.close);
  const subscribe = vi.spyOn(listener, 'subscribe');
  const session = await requireSession(testContext, token);
  const result = getInvoice(testContext, listener, session, { id, timeoutSeconds: TIMEOUT_SECONDS });
  await subscribe.mock.results[0].value;
  return { result: result.catch((error) => error) };
}
