import type { StatementQuery } from '../schemas/index.ts';
import type { ClientOptions } from './send-request.ts';

export interface StatementsClient {
  /** Returns the GET request for a CSV statement, so that the caller can stream it to a file. */
  buildStatementRequest: (query?: StatementQuery) => { url: string; headers: Record<string, string> };
}

export function createStatementsClient({ baseUrl, token = '', language }: ClientOptions): StatementsClient {
  return {
    buildStatementRequest: (query = {}) => {
      const parameters = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
      return {
        url: `${baseUrl}/statement?${parameters.toString()}`,
        headers: { authorization: `Bearer ${token}`, ...(language && { 'accept-language': language }) },
      };
    },
  };
}
