export const en = {
  personal: {
    banner: 'Your wallet is frozen. Your money is safe, and you can still receive.',
    title: 'Your wallet is frozen',
    description: 'While we review it, you can’t send, convert, deposit or withdraw.',
    receivingTitle: 'You can still receive',
    receivingDescription: 'Payments to you arrive as usual.',
  },
  business: {
    banner: 'Your business wallet is frozen. Its money is safe, and you can still charge.',
    title: 'Business wallet frozen',
    description: 'While we review it, it can’t pay, refund, convert, deposit or withdraw.',
    receivingTitle: 'You can still charge',
    receivingDescription: 'Your terminals work as usual.',
  },
  safeTitle: 'Your money is safe',
  safeDescription: 'The balance stays in the wallet.',
  contactSupport: 'Contact support',
};

export const es: typeof en = {
  personal: {
    banner: 'Tu billetera está congelada. Tu dinero está seguro y aún puedes recibir.',
    title: 'Billetera congelada',
    description: 'Mientras la revisamos, no puedes enviar, convertir, depositar ni retirar.',
    receivingTitle: 'Aún puedes recibir',
    receivingDescription: 'Los pagos te siguen llegando.',
  },
  business: {
    banner: 'La billetera del negocio está congelada. Su dinero está seguro y aún puedes cobrar.',
    title: 'Billetera del negocio congelada',
    description: 'Mientras la revisamos, no puede pagar, reembolsar, convertir, depositar ni retirar.',
    receivingTitle: 'Aún puedes cobrar',
    receivingDescription: 'Tus terminales siguen activas.',
  },
  safeTitle: 'Tu dinero está seguro',
  safeDescription: 'El saldo sigue en la billetera.',
  contactSupport: 'Contactar a soporte',
};
