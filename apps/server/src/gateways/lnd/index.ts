/** The environment variables of this gateway. */
export const LND_VARIABLES = {};
export type LndGateway = { close: () => void };
export function createLndGatewayFromEnvironment(_environment: object): LndGateway {
  return { close: () => undefined };
}
