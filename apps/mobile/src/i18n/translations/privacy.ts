export const en = {
  title: 'Privacy and data',
  collected: 'What we collect',
  shared: 'Who else sees it',
  local: 'What we don’t collect',
  encryption:
    'Everything between this app and us is encrypted. Your photos, ID number and bank account numbers are also stored encrypted.',
  facts: {
    identity: {
      title: 'Who you are',
      description: 'Your phone number, name, ID number, date of birth, ID photo and selfies.',
    },
    activity: { title: 'Your money', description: 'Your transactions and notes, linked banks and business details.' },
    devices: {
      title: 'Your devices',
      description: 'Their names, when they signed in and where to send notifications.',
    },
    people: {
      title: 'Other users',
      description: 'Your username, first name and last initial, and the notes you send them.',
    },
    institutions: {
      title: 'Banks and authorities',
      description: 'What a transfer or tax payment needs, and records that the law requires.',
    },
    reviewers: {
      title: 'Identity reviewers',
      description: 'Your details and photos. They may work for another organization.',
    },
    carriers: {
      title: 'Message services',
      description: 'Your phone company delivers our texts. Expo, Apple and Google deliver notifications.',
    },
    contacts: { title: 'Your address book', description: 'We only look up the number that you choose to pay.' },
    location: { title: 'Your location', description: 'Your phone uses it to show nearby ATMs.' },
    biometrics: { title: 'Face ID and fingerprints', description: 'Your phone checks them. We never receive them.' },
  },
};

export const es: typeof en = {
  title: 'Privacidad y datos',
  collected: 'Qué recopilamos',
  shared: 'Quién más lo ve',
  local: 'Qué no recopilamos',
  encryption:
    'Todo viaja cifrado entre esta app y nosotros. Tus fotos, tu DUI y tus números de cuenta también se guardan cifrados.',
  facts: {
    identity: {
      title: 'Quién eres',
      description: 'Tu teléfono, nombre, número de DUI, fecha de nacimiento, foto del DUI y selfis.',
    },
    activity: { title: 'Tu dinero', description: 'Tus transacciones y notas, bancos vinculados y datos del negocio.' },
    devices: {
      title: 'Tus dispositivos',
      description: 'Sus nombres, cuándo entraron y adónde enviar las notificaciones.',
    },
    people: {
      title: 'Otros usuarios',
      description: 'Tu usuario, tu nombre, la inicial de tu apellido y las notas que les envías.',
    },
    institutions: {
      title: 'Bancos y autoridades',
      description: 'Lo necesario para una transferencia o un pago de impuestos, y lo que exige la ley.',
    },
    reviewers: {
      title: 'Revisores de identidad',
      description: 'Tus datos y fotos. Pueden trabajar para otra organización.',
    },
    carriers: {
      title: 'Servicios de mensajes',
      description: 'Tu compañía telefónica entrega nuestros SMS. Expo, Apple y Google entregan las notificaciones.',
    },
    contacts: { title: 'Tus contactos', description: 'Solo consultamos el número al que eliges pagar.' },
    location: { title: 'Tu ubicación', description: 'Tu teléfono la usa para mostrar los cajeros cercanos.' },
    biometrics: { title: 'Face ID y huellas', description: 'Tu teléfono los revisa. Nunca los recibimos.' },
  },
};
