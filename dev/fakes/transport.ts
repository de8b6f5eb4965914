/** The network between the server and a fake. The fault simulation replaces `transmitMessage`. */
export interface Transport {
  /**
   * Resolves to true when the message arrives, or to false when it is lost.
   * `name` identifies the call, such as `SendPaymentV2` or `POST /transfers`.
   */
  transmitMessage: (name: string, direction: 'request' | 'response') => Promise<boolean>;
}

export function createReliableTransport(): Transport {
  return { transmitMessage: () => Promise.resolve(true) };
}
