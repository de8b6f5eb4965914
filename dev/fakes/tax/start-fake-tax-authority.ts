import { idParamsSchema } from '@wallet/api/schemas';
import { toLocalTime } from '@wallet/domain';
import { generateDigits } from '@wallet/server/crypto/secrets.ts';
import { createHttpsTaxGateway } from '@wallet/server/gateways/tax/https-tax-gateway.ts';
import {
  formQuerySchema,
  type FormState,
  type TaxGateway,
  taxOrderSchema,
} from '@wallet/server/gateways/tax/tax-gateway.ts';
import { ApiError } from '@wallet/server/http/api-error.ts';
import type { Server } from '@wallet/server/http/server.ts';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { loadEncryptedState } from '../../database/encrypted-state.ts';
import type { FakeDependencies } from '../fake-dependencies.ts';
import { applyConnectionOutcome, type FakeHttpsServer, startFakeHttpsServer } from '../start-fake-https-server.ts';
import { advancePayments, type FakeTaxForm, findForm, type TaxRecords, type TaxState } from './tax-state.ts';

type FormChanges = Partial<Pick<FakeTaxForm, 'amountDueCents' | 'isPaid' | 'outcome'>>;

export interface FakeTaxAuthority {
  /** The production adapter, connected to this fake. */
  gateway: TaxGateway;
  server: FakeHttpsServer;
  state: TaxState;
  /** The period defaults to the previous month. */
  issueForm: (options: Partial<FakeTaxForm> & Pick<FakeTaxForm, 'taxId' | 'amountDueCents'>) => Promise<FakeTaxForm>;
  /** Also applies the changes to the form's pending payments. */
  updateForm: (formNumber: string, changes: FormChanges) => Promise<void>;
  stop: () => Promise<void>;
}

function registerAuthorityRoutes(server: Server, state: TaxState): void {
  server.post('/form-lookups', { schema: { body: formQuerySchema } }, ({ body }): FormState => {
    const form = findForm(state, body);
    if (!form) {
      return { status: 'notFound' };
    }
    return form.isPaid ? { status: 'paid' } : { status: 'unpaid', amountDueCents: form.amountDueCents };
  });

  server.post('/payments', { schema: { body: taxOrderSchema } }, async ({ body: order }, reply) => {
    const outcome = findForm(state, order)?.outcome;
    let payment = state.payments.find((candidate) => candidate.order.id === order.id);
    if (!payment && outcome !== 'dropRequest') {
      payment = { order, result: { status: 'pending' } };
      state.payments.push(payment);
      await advancePayments(state);
    }
    applyConnectionOutcome(reply, outcome);
    return { ...payment?.order, ...payment?.result };
  });

  server.get('/payments/:id', { schema: { params: idParamsSchema } }, ({ params }, reply) => {
    const payment = state.payments.find(({ order }) => order.id === params.id);
    return reply.status(payment ? 200 : 404).send({ ...payment?.order, ...payment?.result });
  });
}

/** Starts a server that implements the contract in docs/taxes.md. */
export async function startFakeTaxAuthority({
  stateStore,
  clock,
}: Pick<FakeDependencies, 'stateStore' | 'clock'>): Promise<FakeTaxAuthority> {
  const state = await loadEncryptedState<TaxRecords>(stateStore, 'tax', { forms: [], payments: [] });
  const server = await startFakeHttpsServer((httpsServer) => registerAuthorityRoutes(httpsServer, state));
  const gateway = createHttpsTaxGateway(server.clientConfig);

  return {
    gateway,
    server,
    state,
    async issueForm(options) {
      const period = format(subMonths(toLocalTime(clock.getNow()), 1), 'yyyy-MM');
      const form: FakeTaxForm = {
        formNumber: `107${generateDigits(9)}`,
        period,
        isPaid: false,
        outcome: 'complete',
        ...options,
      };
      state.forms.push(form);
      await state.saveChanges();
      return form;
    },
    async updateForm(formNumber, changes) {
      const form = state.forms.find((candidate) => candidate.formNumber === formNumber);
      if (!form) {
        throw new ApiError('not_found', `the fake tax authority has no formNumber=${formNumber}`);
      }
      Object.assign(form, changes);
      await advancePayments(state);
    },
    async stop() {
      await gateway.close();
      await server.stop();
    },
  };
}
