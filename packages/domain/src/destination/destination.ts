import type { AddressType } from '../bitcoin/address.ts';
import type { DecodedInvoice } from '../bitcoin/bolt11.ts';
import type { BitcoinNetwork } from '../bitcoin/network.ts';
import type { InternalInvoiceDestination } from './charge-link.ts';

/** The capacity of the largest QR code, and the longest invoice that LND decodes. */
export const MAX_DESTINATION_LENGTH = 7089;

export interface DestinationOptions {
  /** The wallet's network. An address or invoice of another network is invalid. */
  network: BitcoinNetwork;
  /** The domain of the wallet's own Lightning addresses. Such an address, or its LNURL, parses as a username. */
  ownDomain?: string;
}

export type InternalDestination = { type: 'phone'; phone: string } | { type: 'username'; username: string };

export interface OnchainDestination {
  type: 'onchain';
  address: string;
  addressType: AddressType;
  amountMsat: bigint | null;
  description: string | null;
}

export interface LightningInvoiceDestination extends Omit<DecodedInvoice, 'network' | 'featureBits'> {
  type: 'lightningInvoice';
  /** The bare invoice in lower case. */
  paymentRequest: string;
  /** The address of `onchainAlternative`. */
  address: string | null;
  /** The on-chain instruction of a unified URI. The fallback address inside an invoice is never used. */
  onchainAlternative: OnchainDestination | null;
}

export interface LnurlDestination {
  type: 'lnurl';
  url: string;
}

export interface LightningAddressDestination {
  type: 'lightningAddress';
  address: string;
  url: string;
}

type InvalidDestinationReason =
  | 'invalid_destination'
  | 'invalid_phone'
  | 'invalid_username'
  | 'invalid_address'
  | 'invalid_invoice'
  | 'invalid_payment_uri'
  | 'invalid_lnurl'
  | 'invalid_lightning_address'
  | 'wrong_network'
  | 'invoice_expired'
  | 'amount_too_large';

type UnsupportedDestinationReason =
  | 'unsupported_offer'
  | 'unsupported_silent_payment'
  | 'unsupported_payment_name'
  | 'unsupported_amp_invoice'
  | 'unsupported_lnurl_action'
  | 'unsupported_lnurl';

/** Each `reason` is an API error code. */
export type RejectedDestination =
  { type: 'invalid'; reason: InvalidDestinationReason } | { type: 'unsupported'; reason: UnsupportedDestinationReason };

export type BitcoinDestination = OnchainDestination | LightningInvoiceDestination;

export type Destination =
  | InternalDestination
  | InternalInvoiceDestination
  | BitcoinDestination
  | LnurlDestination
  | LightningAddressDestination
  | RejectedDestination;

export function isRejectedDestination(destination: Destination): destination is RejectedDestination {
  return destination.type === 'invalid' || destination.type === 'unsupported';
}
