import { isDefiniteRejection, type PaymentRequest, type Transaction, type WalletSelector } from '@wallet/api';
import { useServerClock } from '../../api/server-clock.ts';
import { useApi } from '../../api/use-api.ts';
import { useDevice } from '../../device/device-services.ts';
import { isAuthorizationError, useRequestAuthorization } from '../../session/pin-prompt.ts';
import { useRefreshLedger } from '../wallet/index.ts';
import { type UnconfirmedTransaction, useUnconfirmedPayments } from './unconfirmed-payments.ts';
import { useCacheTransaction } from './use-transaction.ts';

type ExpectedTransaction = Pick<Transaction, 'type' | 'rail' | 'currency' | 'amount'> &
  Partial<Omit<Transaction, 'status'>>;

interface Payment extends WalletSelector {
  /** Shown in the PIN prompt. */
  description: string;
  /** What history shows for the payment if its response is lost. */
  expectedTransaction: ExpectedTransaction;
  sendRequest: (request: PaymentRequest) => Promise<Transaction>;
}

function buildUnconfirmedTransaction(
  id: string,
  { walletId, expectedTransaction }: Payment,
  now: Date,
): UnconfirmedTransaction {
  return {
    id,
    walletId,
    isUnconfirmed: true,
    status: 'pending',
    feeAmount: 0,
    outputAmount: null,
    counterparty: '',
    counterpartyUsername: null,
    note: '',
    rateUsdPerBtc: null,
    externalRef: null,
    failureReason: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    ...expectedTransaction,
  };
}

/**
 * Returns the function through which every payment is authorized and sent. It resolves with the transaction id if the
 * server accepted the payment or the outcome is unknown, and with null if the user canceled. It rejects only if no
 * money moved. A request with an unknown outcome is never sent again: `UnconfirmedPaymentResolver` resolves its id.
 */
export function useSubmitPayment(): (payment: Payment) => Promise<string | null> {
  const api = useApi();
  const { haptics, random } = useDevice();
  const serverClock = useServerClock();
  const requestAuthorization = useRequestAuthorization();
  const unconfirmedPayments = useUnconfirmedPayments();
  const cacheTransaction = useCacheTransaction();
  const refreshLedger = useRefreshLedger();

  async function sendOnce(payment: Payment, request: PaymentRequest): Promise<string> {
    const { id } = request;
    let isSent = false;
    unconfirmedPayments.inFlightIds.add(id);
    try {
      await unconfirmedPayments.addPayment(buildUnconfirmedTransaction(id, payment, serverClock.getNow()));
      isSent = true;
      cacheTransaction(await payment.sendRequest(request));
      await unconfirmedPayments.removePayment(id);
    } catch (error) {
      if (!isSent || isDefiniteRejection(error)) {
        await unconfirmedPayments.removePayment(id);
        throw error;
      }
    } finally {
      unconfirmedPayments.inFlightIds.delete(id);
      refreshLedger();
    }
    return id;
  }

  /**
   * Voids the `id` of a rejected request, because the network stack can have sent a second copy. Returns false if that
   * copy was executed, or if its outcome is still unknown.
   */
  async function voidRejectedId(id: string, payment: Payment): Promise<boolean> {
    try {
      const { transaction } = await api.resolveTransaction(id);
      if (transaction) {
        cacheTransaction(transaction);
        refreshLedger();
      }
      return transaction === null;
    } catch {
      await unconfirmedPayments.addPayment(buildUnconfirmedTransaction(id, payment, serverClock.getNow()));
      return false;
    }
  }

  /** Runs inside the PIN prompt, which keeps the user on the screen until the outcome is known. */
  async function sendPayment(payment: Payment, request: PaymentRequest): Promise<string> {
    try {
      return await sendOnce(payment, request);
    } catch (error) {
      // After a wrong PIN the same id is sent again, so it must stay valid.
      if (isDefiniteRejection(error) && !isAuthorizationError(error) && !(await voidRejectedId(request.id, payment))) {
        return request.id;
      }
      throw error;
    }
  }

  return async (payment) => {
    const { description, walletId } = payment;
    const id = random.generateUuid();
    try {
      return await requestAuthorization({
        description,
        sendRequest: (authorization) => sendPayment(payment, { id, walletId, authorization }),
      });
    } catch (error) {
      haptics.playFeedback('failure');
      throw error;
    }
  };
}
