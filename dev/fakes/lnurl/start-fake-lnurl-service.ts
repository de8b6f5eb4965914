import { hash, randomBytes } from 'node:crypto';
import cors from '@fastify/cors';
import { encodeLnurl, LIGHTNING_ADDRESS_PATH } from '@wallet/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { decodePaymentRequest } from '../lnd/payment-requests.ts';
import type { FakeLnd } from '../lnd/start-fake-lnd.ts';
import { type LinkRequest, registerLinkRoutes } from './link-routes.ts';
import {
  assertWithinRange,
  type PayLink,
  type PayLinkOptions,
  payLinkSchema,
  type WithdrawLink,
  type WithdrawLinkOptions,
  withdrawLinkSchema,
} from './links.ts';

const WITHDRAW_PATH = '/withdraw/';

interface PayCallback {
  name: string;
  amountMsat: number;
  comment: string;
}

/** The outside wallet's LNURL-pay and LNURL-withdraw service. Its links include its port, so they end with the process. */
export interface FakeLnurlService {
  createPayLink: (options?: PayLinkOptions) => { address: string; lnurl: string; url: string };
  createWithdrawLink: (options?: WithdrawLinkOptions) => { lnurl: string; url: string };
  /** Returns the accepted invoice requests, newest first. */
  listPayCallbacks: () => PayCallback[];
  stop: () => Promise<void>;
}

function buildMetadata({ link, name, host }: LinkRequest<PayLink>): string {
  return JSON.stringify([
    ['text/plain', link.description],
    ['text/identifier', `${name}@${host}`],
  ]);
}

function registerPayLinks(server: FastifyInstance, lnd: FakeLnd, callbacks: PayCallback[]): Map<string, PayLink> {
  const links = new Map<string, PayLink>();
  registerLinkRoutes(server, LIGHTNING_ADDRESS_PATH, links, {
    request: (request) => ({
      tag: 'payRequest',
      callback: request.callback,
      minSendable: request.link.minSats * 1000,
      maxSendable: request.link.maxSats * 1000,
      metadata: buildMetadata(request),
      commentAllowed: request.link.commentAllowed,
    }),
    async callback(request) {
      const { link, name, query } = request;
      const { comment = '' } = query;
      const amountMsat = Number(query.amount);
      assertWithinRange(link, amountMsat);
      if (Array.from(comment).length > link.commentAllowed) {
        throw new Error('The comment is too long.');
      }
      callbacks.unshift({ name, amountMsat, comment });
      const invoice = await lnd.createInvoice({
        amountMsat: link.behavior === 'wrongAmount' ? amountMsat * 2 : amountMsat,
        descriptionHash: hash('sha256', buildMetadata(request)),
        outcome: link.outcome,
        feeMsat: link.feeSats * 1000,
      });
      return { pr: invoice, routes: [] };
    },
  });
  return links;
}

function registerWithdrawLinks(server: FastifyInstance, lnd: FakeLnd): Map<string, WithdrawLink> {
  const links = new Map<string, WithdrawLink>();
  const redeemedNames = new Set<string>();

  function assertUnredeemed(name: string): void {
    if (redeemedNames.has(name)) {
      throw new Error('This voucher was already redeemed.');
    }
  }

  registerLinkRoutes(server, WITHDRAW_PATH, links, {
    request({ link, name, callback }) {
      assertUnredeemed(name);
      return {
        tag: 'withdrawRequest',
        callback,
        k1: hash('sha256', name),
        defaultDescription: link.description,
        minWithdrawable: link.minSats * 1000,
        maxWithdrawable: link.maxSats * 1000,
      };
    },
    async callback({ link, name, query: { k1, pr: invoice = '' } }) {
      assertUnredeemed(name);
      if (k1 !== hash('sha256', name)) {
        throw new Error('The k1 parameter is incorrect.');
      }
      assertWithinRange(link, Number(decodePaymentRequest(invoice).amountMsat));
      redeemedNames.add(name);
      await lnd.payInvoice({ invoice });
      return { status: 'OK' };
    },
  });
  return links;
}

/** Listens on loopback, or with `lanAddress` on every interface, because the phone itself requests the links. */
export async function startFakeLnurlService(lnd: FakeLnd, lanAddress?: string): Promise<FakeLnurlService> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors);
  server.setErrorHandler<Error>((error, _request, reply) =>
    reply.status(400).send({ status: 'ERROR', reason: error.message }),
  );
  const callbacks: PayCallback[] = [];
  const payLinks = registerPayLinks(server, lnd, callbacks);
  const withdrawLinks = registerWithdrawLinks(server, lnd);
  const { port } = new URL(await server.listen({ host: lanAddress ? '0.0.0.0' : '127.0.0.1', port: 0 }));
  const host = `${lanAddress ?? '127.0.0.1'}:${port}`;

  function buildLink(path: string): { lnurl: string; url: string } {
    const url = `http://${host}${path}`;
    return { url, lnurl: encodeLnurl(url) };
  }

  return {
    createPayLink(options = {}) {
      const link = payLinkSchema.parse(options);
      const name = link.name ?? `payee${payLinks.size + 1}`;
      payLinks.set(name, link);
      return { ...buildLink(LIGHTNING_ADDRESS_PATH + name), address: `${name}@${host}` };
    },
    createWithdrawLink(options = {}) {
      const name = randomBytes(8).toString('hex');
      withdrawLinks.set(name, withdrawLinkSchema.parse(options));
      return buildLink(WITHDRAW_PATH + name);
    },
    listPayCallbacks: () => callbacks,
    stop: () => server.close(),
  };
}
