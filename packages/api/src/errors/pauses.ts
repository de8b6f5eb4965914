import type { Language, PausableFeature } from '@wallet/domain';
import type { ErrorDefinitions, ErrorDetails } from './error-definition.ts';

const HEADLINES: Record<PausableFeature | 'unknown', Record<Language, string>> = {
  internal: { en: 'In-app payments are paused.', es: 'Los pagos dentro de la app están en pausa.' },
  lightning: { en: 'Lightning payments are paused.', es: 'Los pagos por Lightning están en pausa.' },
  onchain: { en: 'On-chain payments are paused.', es: 'Los pagos en cadena están en pausa.' },
  bank: { en: 'Bank transfers are paused.', es: 'Las transferencias bancarias están en pausa.' },
  atm: { en: 'ATM service is paused.', es: 'El servicio de cajeros está en pausa.' },
  tax: { en: 'Tax payments are paused.', es: 'Los pagos de impuestos están en pausa.' },
  conversion: { en: 'Conversions are paused.', es: 'Las conversiones están en pausa.' },
  unknown: { en: 'This service is paused.', es: 'Este servicio está en pausa.' },
};

function formatPause(language: Language, { feature }: ErrorDetails, reason = ''): string {
  return `${HEADLINES[feature ?? 'unknown'][language]} ${reason}`.trim();
}

export const PAUSE_ERRORS = {
  feature_paused: {
    status: 503,
    en: (details) => formatPause('en', details, details.reasonEn),
    es: (details) => formatPause('es', details, details.reasonEs),
  },
  // A value of a transaction's `unconvertedReason`.
  receipt_conversion_paused: {
    status: 422,
    en: 'Conversions were paused when this arrived, so you received it as bitcoin. You can convert it later with no fee.',
    es: 'Las conversiones estaban en pausa cuando llegó, así que lo recibiste en bitcoin. Puedes convertirlo más tarde sin comisión.',
  },
} satisfies ErrorDefinitions;
