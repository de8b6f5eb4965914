import type { ChainTransaction } from '../../gateways/lnd/chain.ts';

/** The wallet's recent transactions, from one response of the node. */
export interface ChainSnapshot {
  transactions: ChainTransaction[];
  findTransaction: (txid: string | null) => ChainTransaction | undefined;
  /** Lists the transactions other than `txid` that spend any of `inputs`. */
  listConflicts: (transaction: { txid: string | null; inputs: string[] }) => ChainTransaction[];
}

export function createChainSnapshot(transactions: ChainTransaction[]): ChainSnapshot {
  const transactionsByTxid = new Map<string | null, ChainTransaction>(transactions.map((item) => [item.txid, item]));
  const spends = transactions.flatMap((transaction) => transaction.inputs.map((input) => ({ input, transaction })));
  const spendsByInput = Map.groupBy(spends, (spend) => spend.input);
  return {
    transactions,
    findTransaction: (txid) => transactionsByTxid.get(txid),
    listConflicts: ({ txid, inputs }) =>
      inputs
        .flatMap((input) => spendsByInput.get(input) ?? [])
        .map((spend) => spend.transaction)
        .filter((transaction) => transaction.txid !== txid),
  };
}
