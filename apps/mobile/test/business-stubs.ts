import { SERVER_TIME, stubRoute } from './api-stub.ts';
import { pressControl } from './app-driver.tsx';
import { buildPage, buildTransaction, buildWallet } from './records.ts';
import { startApp } from './start-app.ts';

export const CHARGE_ID = '0b6f1c9e-4d0a-4c55-9d0b-6a1f2e3c4d5e';
export const CHARGE_LINK = `bitcoindollarwallet://charge/${CHARGE_ID}`;

export const BUSINESS = {
  id: 'business-id',
  ownerUserId: 'user-id',
  walletId: 'business-wallet-id',
  username: 'laceiba',
  legalName: 'La Ceiba, S.A. de C.V.',
  tradeName: 'La Ceiba',
  displayName: 'La Ceiba',
  settlementCurrency: 'USD',
  isVerified: false,
};

export const TERMINAL = {
  id: 'terminal-id',
  name: 'Counter',
  employeePhone: '+50370000004',
  employeeName: 'Sofía',
  status: 'active',
  businessName: 'La Ceiba',
  settlementCurrency: 'USD',
};

export function buildCashierStatus(overrides) {
  return { access: 'active', currentTerminal: TERMINAL, terminals: [TERMINAL], ...overrides };
}

export function buildCharge(overrides) {
  const times = { createdAt: SERVER_TIME, expiresAt: '2024-06-10T15:46:00Z' };
  return {
    id: CHARGE_ID,
    rail: 'internal',
    paymentRequest: CHARGE_LINK,
    usdCents: 725,
    amountSats: null,
    note: '',
    status: 'open',
    transaction: null,
    terminalId: TERMINAL.id,
    ...times,
    ...overrides,
  };
}

export function buildSale(overrides) {
  return {
    id: CHARGE_ID,
    usdCents: 725,
    rail: 'internal',
    paidSats: null,
    note: '',
    terminalName: 'Counter',
    cashierName: 'Sofía',
    customerName: 'Carlos R.',
    refundRail: 'internal',
    refundableCents: 725,
    refundableSats: null,
    paidAt: SERVER_TIME,
    transaction: buildTransaction({ type: 'charge', walletId: BUSINESS.walletId, amount: 725 }),
    refunds: [],
    ...overrides,
  };
}

export function buildSalesSummary(overrides) {
  const totals = { saleCount: 1, grossCents: 725, refundedCents: 0, netCents: 725 };
  return {
    ...totals,
    fromDate: '2024-06-10',
    toDate: '2024-06-10',
    hourlyGrossCents: Array.from({ length: 24 }, (_, hour) => (hour === 9 ? 725 : 0)),
    terminals: [{ ...totals, terminalId: TERMINAL.id, terminalName: TERMINAL.name }],
    cashiers: [{ ...totals, cashierId: 'cashier-id', cashierName: 'Sofía' }],
    ...overrides,
  };
}

// A test file that imports this module starts with a business that has one terminal and one sale.
beforeEach(() => {
  stubRoute('GET', '/businesses', () => buildPage([BUSINESS]));
  stubRoute('GET', '/wallet', ({ query }) =>
    buildWallet(query.walletId && { id: query.walletId, usdCents: 50_000, btcSats: 900_000 }),
  );
  stubRoute('GET', '/businesses/:id/verification', () => ({ status: 'none', rejectionReason: null }));
  stubRoute('GET', '/terminals', () => buildPage([TERMINAL]));
  stubRoute('GET', '/cashier/status', () => buildCashierStatus());
  stubRoute('GET', '/sales', () => buildPage([buildSale()]));
  stubRoute('GET', `/sales/${CHARGE_ID}`, () => buildSale());
  stubRoute('GET', '/sales/summary', () => buildSalesSummary());
  stubRoute('GET', '/tax/payments', () => buildPage([]));
  stubRoute('POST', '/invoices', () => buildCharge());
  stubRoute('GET', '/invoices/:id', () => buildCharge());
});

export function startCashierApp(options) {
  return startApp({ session: { role: 'cashier', nextStep: 'unlock' }, ...options });
}

export async function openBusinessTab() {
  const app = await startApp();
  await pressControl('Business');
  return app;
}
