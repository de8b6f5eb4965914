export const en = {
  title: 'Contacts',
  permissionTitle: 'Pay your contacts',
  permissionExplanation: 'Allow access to pick who to pay. Your contacts stay on this phone.',
  allow: 'Show my contacts',
  addMore: 'Add more',
  deniedTitle: 'Contacts are turned off',
  deniedDescription: 'Enter a phone number or username above, or turn on contacts in Settings.',
  empty: 'No contacts found. Enter a full phone number or username.',
};

export const es: typeof en = {
  title: 'Contactos',
  permissionTitle: 'Paga a tus contactos',
  permissionExplanation: 'Permite el acceso para elegir a quién pagar. Tus contactos se quedan en este teléfono.',
  allow: 'Ver mis contactos',
  addMore: 'Agregar más',
  deniedTitle: 'Contactos desactivados',
  deniedDescription: 'Escribe un teléfono o usuario arriba, o activa los contactos en Ajustes.',
  empty: 'No hay contactos que mostrar. Escribe un teléfono o usuario completo.',
};
