import type { ErrorDefinitions } from './error-definition.ts';

/** The reasons that `parseDestination` and `resolveDestination` give. */
export const DESTINATION_ERRORS = {
  invalid_destination: {
    status: 400,
    en: 'That isn’t a username, a phone number, a bitcoin address or a Lightning invoice.',
    es: 'Eso no es un usuario, un teléfono, una dirección de bitcoin ni una factura Lightning.',
  },
  invalid_address: {
    status: 400,
    en: 'That bitcoin address has a typo or is incomplete. Copy or scan it again.',
    es: 'Esa dirección de bitcoin tiene un error o está incompleta. Cópiala o escanéala de nuevo.',
  },
  invalid_invoice: {
    status: 400,
    en: 'That Lightning invoice is damaged or incomplete. Copy it again or ask for a new one.',
    es: 'Esa factura Lightning está dañada o incompleta. Cópiala de nuevo o pide otra.',
  },
  invalid_payment_uri: {
    status: 400,
    en: 'We can’t read that bitcoin payment link. Ask the recipient for their address or a Lightning invoice.',
    es: 'No podemos leer ese enlace de pago. Pide al destinatario su dirección de bitcoin o una factura Lightning.',
  },
  invalid_lnurl: {
    status: 400,
    en: 'That LNURL code is damaged or isn’t secure. Ask the recipient for a Lightning invoice.',
    es: 'Ese código LNURL está dañado o no es seguro. Pide al destinatario una factura Lightning.',
  },
  invalid_lightning_address: {
    status: 400,
    en: 'That Lightning address has a typo. It should look like name@example.com.',
    es: 'Esa dirección Lightning tiene un error. Debe verse como nombre@ejemplo.com.',
  },
  wrong_network: {
    status: 400,
    en: 'That’s for a different bitcoin network, so this wallet can’t pay it. Ask the recipient to check their wallet’s network.',
    es: 'Eso es de otra red de bitcoin y esta billetera no puede pagarlo. Pide al destinatario que revise la red de su billetera.',
  },
  invoice_expired: {
    status: 422,
    en: 'That invoice has expired. Ask the recipient for a new one.',
    es: 'Esa factura ya venció. Pide al destinatario una nueva.',
  },
  unsupported_offer: {
    status: 422,
    en: 'BOLT 12 offers are not supported. Ask the recipient for a Lightning invoice or a bitcoin address.',
    es: 'Las ofertas BOLT 12 no son compatibles. Pide al destinatario una factura Lightning o una dirección de bitcoin.',
  },
  unsupported_silent_payment: {
    status: 422,
    en: 'Silent payment addresses are not supported. Ask the recipient for a regular bitcoin address.',
    es: 'Las direcciones de pago silencioso no son compatibles. Pide al destinatario una dirección de bitcoin normal.',
  },
  unsupported_payment_name: {
    status: 422,
    en: 'Names that start with ₿ are not supported. Ask the recipient for a Lightning invoice or a bitcoin address.',
    es: 'Los nombres que empiezan con ₿ no son compatibles. Pide al destinatario una factura Lightning o una dirección de bitcoin.',
  },
  unsupported_amp_invoice: {
    status: 422,
    en: 'Reusable (AMP) invoices are not supported. Ask the recipient for a single-use Lightning invoice.',
    es: 'Las facturas reutilizables (AMP) no son compatibles. Pide al destinatario una factura Lightning de un solo uso.',
  },
  unsupported_lnurl_action: {
    status: 422,
    en: 'Codes for signing in or opening a channel are not supported. To pay, ask the recipient for a Lightning invoice.',
    es: 'Los códigos para iniciar sesión o abrir un canal no son compatibles. Para pagar, pide una factura Lightning.',
  },
  unsupported_lnurl: {
    status: 422,
    en: 'Lightning addresses and LNURL codes can’t be used here. Ask the recipient for a Lightning invoice.',
    es: 'Las direcciones Lightning y los códigos LNURL no se pueden usar aquí. Pide al destinatario una factura Lightning.',
  },
} satisfies ErrorDefinitions;
