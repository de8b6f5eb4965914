import type { StatementEntry, StatementPage } from '@wallet/server/gateways/bank/bank-gateway.ts';
import pLimit from 'p-limit';
import type { FakeDependencies } from '../fake-dependencies.ts';

/** The entries of one response. They are stored in chunks of the same size, so an append costs the same at any length. */
const PAGE_SIZE = 50;

type StoredEntry = StatementEntry & { balanceCents: number };

/** The wallet's own account at the fake bank. An entry's id is its 1-based index. */
export interface FakeStatement {
  getBalanceCents: () => number;
  getPage: (afterId?: string) => StatementPage;
  /** Takes effect at once. The promise resolves when the entry is stored. */
  addEntry: (entry: Pick<StatementEntry, 'usdCents' | 'description' | 'transferId'>) => Promise<void>;
}

export async function loadStatement({
  stateStore,
  clock,
}: Pick<FakeDependencies, 'stateStore' | 'clock'>): Promise<FakeStatement> {
  const entries: StoredEntry[] = [];
  for (let offset = 0; entries.length === offset; offset += PAGE_SIZE) {
    entries.push(...(await stateStore.loadState<StoredEntry[]>(`bankStatement:${offset}`, [])));
  }
  const runSerially = pLimit(1);
  const getBalanceCents = (): number => entries.at(-1)?.balanceCents ?? 0;

  return {
    getBalanceCents,
    getPage(afterId = '0') {
      const end = Number(afterId) + PAGE_SIZE;
      const items = entries.slice(Number(afterId), end);
      return { items, balanceCents: items.at(-1)?.balanceCents ?? getBalanceCents(), hasMore: end < entries.length };
    },
    addEntry(entry) {
      const offset = entries.length - (entries.length % PAGE_SIZE);
      entries.push({
        ...entry,
        id: String(entries.length + 1),
        bookedAt: clock.getNow().toISOString(),
        balanceCents: getBalanceCents() + entry.usdCents,
      });
      return runSerially(() =>
        stateStore.saveState(`bankStatement:${offset}`, entries.slice(offset, offset + PAGE_SIZE)),
      );
    },
  };
}
