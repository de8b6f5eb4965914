import type { Wallet } from '@wallet/api';
import { encodeLnurl, LIGHTNING_ADDRESS_PATH } from '@wallet/domain';
import type { ServerConfig } from '../../config/server-config.ts';

export function buildLightningAddress(
  { lightningAddressUrl }: ServerConfig,
  username: string,
): Pick<Wallet, 'lightningAddress' | 'lnurl'> {
  return {
    lightningAddress: `${username}@${lightningAddressUrl.host}`,
    lnurl: encodeLnurl(lightningAddressUrl.origin + LIGHTNING_ADDRESS_PATH + username),
  };
}
