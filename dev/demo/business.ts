import assert from 'node:assert';
import { toLocalTime } from '@wallet/domain';
import { createSession, requireSession, type Session } from '@wallet/server/auth/sessions.ts';
import { createBusiness } from '@wallet/server/features/businesses/index.ts';
import { createCharge } from '@wallet/server/features/invoices/index.ts';
import { reconcileInvoice } from '@wallet/server/features/lightning/index.ts';
import { createRefund } from '@wallet/server/features/refunds/index.ts';
import { listSales } from '@wallet/server/features/sales/index.ts';
import { createTaxPayment } from '@wallet/server/features/taxes/index.ts';
import { createTerminal, startCashierSession, updateTerminal } from '@wallet/server/features/terminals/index.ts';
import { createTransfer } from '@wallet/server/features/transfers/index.ts';
import { findOrCreateUser } from '@wallet/server/features/users/index.ts';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import type { DevContext } from '../dev-context.ts';
import type { DemoActor, DemoEvent } from './demo-event.ts';
import { DEMO_BUSINESS, DEMO_CASHIERS } from './users.ts';

const INITIAL_CAPITAL_CENTS = 180_000;
const [SOFIA, DIEGO] = DEMO_CASHIERS;

/** `outside` is a Lightning wallet. The demo users pay in dollars. */
type Payer = 'outside' | 'bea' | 'chepe';
type Sale = [daysAgo: number, time: string, cashier: { phone: string }, usdCents: number, payer: Payer, note?: string];

const SALES: Sale[] = [
  [6, '07:40', SOFIA, 425, 'bea'],
  [6, '12:25', DIEGO, 1850, 'outside', 'Pedido 14'],
  [5, '08:05', SOFIA, 675, 'chepe'],
  [5, '18:50', SOFIA, 2400, 'outside', 'Mesa 3'],
  [4, '12:10', SOFIA, 900, 'bea'],
  [4, '13:35', DIEGO, 1275, 'chepe', 'Pedido 21'],
  [3, '07:55', SOFIA, 350, 'chepe'],
  [3, '19:20', DIEGO, 3150, 'outside', 'Pedido 27'],
  [2, '09:15', SOFIA, 550, 'outside'],
  [2, '12:45', SOFIA, 1125, 'bea', 'Mesa 1'],
  [1, '08:30', SOFIA, 475, 'chepe'],
  [1, '13:05', DIEGO, 2225, 'outside', 'Pedido 35'],
  [0, '06:20', SOFIA, 375, 'bea'],
  [0, '07:10', SOFIA, 725, 'outside'],
  [0, '07:45', DIEGO, 950, 'chepe', 'Pedido 41'],
  [0, '08:05', SOFIA, 1200, 'bea', 'Mesa 2'],
  [0, '10:30', SOFIA, 525, 'chepe'],
  [0, '12:15', DIEGO, 2675, 'outside', 'Pedido 44'],
  [0, '13:20', SOFIA, 1450, 'bea', 'Mesa 4'],
  [0, '17:40', SOFIA, 800, 'chepe'],
];

async function openBusiness({ context, session, payment }: DemoActor): Promise<void> {
  const { username } = await createBusiness(context, session, DEMO_BUSINESS);
  const capital = { destination: username, currency: 'USD', amount: INITIAL_CAPITAL_CENTS, note: 'Capital' } as const;
  await createTransfer(context, session, { ...payment, ...capital });

  // These invites precede the first start, so they belong in neither the log nor the simulator's inbox.
  const silentContext = {
    ...context,
    gateways: { ...context.gateways, sms: { sendMessage: () => Promise.resolve() } },
  };
  for (const { phone, name, terminalName } of DEMO_CASHIERS) {
    const { id: terminalId } = await createTerminal(context, session, { name: terminalName });
    const update = { employeePhone: phone, employeeName: name };
    await updateTerminal(silentContext, session, { terminalId, update, language: 'es' });
  }
}

async function signInCashier(context: DevContext, phone: string): Promise<Session> {
  const now = context.clock.getNow();
  const userId = await context.database
    .transaction()
    .execute((dbTransaction) => findOrCreateUser(dbTransaction, phone, now));
  const token = await createSession(context.database, userId, now);
  await startCashierSession(context, await requireSession(context, token));
  return requireSession(context, token);
}

function buildSale([daysAgo, time, cashier, usdCents, payer, note]: Sale): DemoEvent {
  async function executeSale({ context, session, payment }: DemoActor): Promise<unknown> {
    const rail = payer === 'outside' ? 'lightning' : 'internal';
    const charge = await createCharge(context, await signInCashier(context, cashier.phone), { rail, usdCents, note });
    return payer === 'outside'
      ? reconcileInvoice(context, await context.fakes.lnd.payInvoice({ invoice: charge.paymentRequest }))
      : createTransfer(context, session, { ...payment, destination: charge.paymentRequest, currency: 'USD' });
  }
  return { daysAgo, time, username: payer === 'outside' ? 'rosa' : payer, execute: executeSale };
}

async function refundLatestSale({ context, session, payment }: DemoActor): Promise<void> {
  const [sale] = (await listSales(context, session, {})).items;
  assert(sale, 'the business has no sale on the day of the refund');
  await createRefund(context, session, { ...payment, saleId: sale.id, usdCents: 225 });
}

/** Pays one form, and leaves two for the user to pay. */
async function fileTaxes({ context, session, payment }: DemoActor): Promise<void> {
  const { tax } = context.fakes;
  const { taxId } = DEMO_BUSINESS;
  const period = format(subMonths(toLocalTime(context.clock.getNow()), 2), 'yyyy-MM');
  const paidForm = { formNumber: '107010004377', period, amountDueCents: 38_640 };
  await tax.issueForm({ ...paidForm, taxId });
  await createTaxPayment(context, session, { ...payment, ...paidForm, currency: 'USD' });

  await tax.issueForm({ taxId, formNumber: '114020009356', amountDueCents: 5575 });
  await tax.issueForm({ taxId, formNumber: '107010004821', amountDueCents: 41_280 });
}

export const BUSINESS_EVENTS: DemoEvent[] = [
  { daysAgo: 8, time: '09:00', username: 'rosa', execute: openBusiness },
  { daysAgo: 4, time: '16:00', username: 'rosa', execute: fileTaxes },
  { daysAgo: 2, time: '13:10', username: 'rosa', execute: refundLatestSale },
  ...SALES.map(buildSale),
];
