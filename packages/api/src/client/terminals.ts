import type { CashierStatus, Page, Terminal, TerminalRequest, TerminalUpdate } from '../schemas/index.ts';
import type { SendRequest } from './send-request.ts';

export interface TerminalsClient {
  listTerminals: () => Promise<Page<Terminal>>;
  createTerminal: (body: TerminalRequest) => Promise<Terminal>;
  updateTerminal: (id: string, body: TerminalUpdate) => Promise<Terminal>;
  getCashierStatus: () => Promise<CashierStatus>;
  acceptInvite: (terminalId: string) => Promise<CashierStatus>;
  /** Also declines an invite. */
  leaveTerminal: (terminalId: string) => Promise<CashierStatus>;
}

export function createTerminalsClient(sendRequest: SendRequest): TerminalsClient {
  return {
    listTerminals: () => sendRequest('GET', '/terminals'),
    createTerminal: (body) => sendRequest('POST', '/terminals', { body }),
    updateTerminal: (id, body) => sendRequest('PATCH', `/terminals/${id}`, { body }),
    getCashierStatus: () => sendRequest('GET', '/cashier/status'),
    acceptInvite: (terminalId) => sendRequest('POST', `/cashier/terminals/${terminalId}/accept`),
    leaveTerminal: (terminalId) => sendRequest('DELETE', `/cashier/terminals/${terminalId}`),
  };
}
