import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { stubRoute } from '../../../test/api-stub.ts';
import { pressControl } from '../../../test/app-driver.tsx';
import { triggerPolls } from '../../../test/polls.ts';
import { buildTransaction } from '../../../test/records.ts';
import { startApp } from '../../../test/start-app.ts';
import { stubWallet } from '../../../test/transfer-stubs.ts';

const ROW_COUNT = 10_000;
const PAGE_SIZE = 500;

// Jest has no layout. These are the sizes that FlashList's own Jest setup gives its window and its rows.
const mockWindowHeight = 900;
const mockRowHeight = 100;
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: mockWindowHeight }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: mockWindowHeight }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: mockRowHeight }),
}));

function scrollToRow(rowIndex) {
  const [list] = screen.container.queryAll(({ props }) => props.keyboardDismissMode === 'on-drag');
  return fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * mockRowHeight },
      contentSize: { width: 400, height: ROW_COUNT * mockRowHeight },
      layoutMeasurement: { width: 400, height: mockWindowHeight },
    },
  });
}

/** Opens History and scrolls to its end. `overrides` maps the index of a row to its fields. */
async function loadWholeHistory(overrides = {}) {
  const transactions = Array.from({ length: ROW_COUNT }, (_, index) =>
    buildTransaction({ counterparty: `Payee ${index}`, ...overrides[index] }),
  );
  const listRoute = stubRoute('GET', '/transactions', ({ query }) => {
    const startIndex = transactions.findIndex(({ id }) => id === query.cursor) + 1;
    const items = transactions.slice(startIndex, startIndex + PAGE_SIZE);
    return { items, nextCursor: items.at(-1) === transactions.at(-1) ? null : items.at(-1).id };
  });
  const app = await startApp();
  await pressControl('History');
  await screen.findByText('Payee 6');
  for (let rowIndex = PAGE_SIZE - 5; rowIndex < ROW_COUNT; rowIndex += PAGE_SIZE) {
    await waitFor(async () => {
      await scrollToRow(rowIndex);
      expect(screen.queryByText(`Payee ${rowIndex}`)).not.toBeNull();
    });
  }
  return { ...app, listRoute, transactions };
}

async function receivePayment(transactions) {
  transactions.unshift(buildTransaction({ type: 'receive', counterparty: 'New payer' }));
  stubWallet({ usdCents: 12_400 });
  triggerPolls();
  await scrollToRow(0);
  await screen.findByText('New payer');
}

it('mounts a bounded number of rows', async () => {
  await loadWholeHistory();

  expect(screen.getAllByText(/^Payee/, { includeHiddenElements: true }).length).toBeLessThanOrEqual(40);
});

it('persists only the first three pages', async () => {
  const { device, transactions } = await loadWholeHistory();

  await receivePayment(transactions);

  await waitFor(() => expect(device.dumpStorage().includes('New payer')).toBe(true));
  expect(device.dumpStorage().match(/"counterparty"/g)).toHaveLength(3 * PAGE_SIZE);
});

it('refetches only the first three pages when the wallet changes', async () => {
  const { listRoute, transactions } = await loadWholeHistory();
  listRoute.mockClear();

  await receivePayment(transactions);

  expect(listRoute).toHaveBeenCalledTimes(3);
});

it('keeps each row once where the refetched pages meet the cached ones', async () => {
  const { transactions } = await loadWholeHistory();
  await receivePayment(transactions);

  await scrollToRow(1497);

  await screen.findByText('Payee 1497');
  expect(screen.getAllByText(/^Payee (149[89]|150[01])$/)).toHaveLength(4);
});

it('updates a pending row on an old page', async () => {
  const { transactions } = await loadWholeHistory({ 9996: { status: 'pending' } });
  transactions[9996].status = 'failed';
  stubWallet({ usdCents: 12_400 });

  triggerPolls();

  expect(await screen.findByLabelText(/^Payee 9996, Failed/)).toBeOnTheScreen();
});
