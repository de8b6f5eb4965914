import { stubRoute } from './api-stub.ts';
import { buildPage } from './records.ts';

export const BANK_ACCOUNT = {
  id: 'bank-account-id',
  bankName: 'Banco del Volcán',
  accountNumber: '••4821',
  accountType: 'savings',
};

export const CASH_CODE = {
  id: 'cash-code-id',
  atmId: 'Plaza Central',
  type: 'withdraw',
  usdCents: 6000,
  reportedCents: null,
  code: '482917',
  expiresAt: '2024-06-10T16:11:00Z',
  status: 'active',
};

function buildAtm(name, lat, overrides) {
  const defaults = {
    address: 'San Salvador',
    lng: -89.2,
    hours: '00:00-24:00',
    isInService: true,
    cashAvailable: true,
  };
  return { id: name, name, lat, ...defaults, ...overrides };
}

/** The fake phone is at latitude 13.7. */
const ATMS = [
  buildAtm('Plaza Central', 13.703),
  buildAtm('Ángeles', 13.9, { address: 'Usulután', hours: '10:30-20:00' }),
  buildAtm('Mercado Sur', 13.68, { cashAvailable: false }),
];

/** The default responses for Deposit, Withdraw and ATMs. */
export function stubDollarTransferRoutes() {
  stubRoute('GET', '/atms', () => buildPage(ATMS));
  stubRoute('GET', '/cashcodes', () => buildPage([]));
  stubRoute('GET', '/banks', () => buildPage([{ name: 'Caja Torogoz' }]));
  stubRoute('GET', '/bank/accounts', () => buildPage([BANK_ACCOUNT]));
  stubRoute('GET', '/limits/withdrawal', () => ({ limitCents: 100_000, remainingCents: 100_000 }));
}
