export const en = {
  title: 'Get help',
  heading: 'We’re here to help',
  description: 'Call or write to us about anything in your wallet.',
  transactionDescription: 'We add this transaction’s ID to your email. If you call, have it ready.',
  call: 'Call us',
  email: 'Email us',
  subject: 'Help with my wallet',
  transactionSubject: 'Help with transaction {{transactionId}}',
  openFailed: 'This phone has no app for that. Use the number or address above from another one.',
  safetyNote: 'We will never ask for your PIN or a code that we texted you.',
};

export const es: typeof en = {
  title: 'Obtener ayuda',
  heading: 'Estamos para ayudarte',
  description: 'Llámanos o escríbenos sobre cualquier tema de tu billetera.',
  transactionDescription: 'Agregamos el ID de esta transacción a tu correo. Si llamas, tenlo a mano.',
  call: 'Llámanos',
  email: 'Escríbenos',
  subject: 'Ayuda con mi billetera',
  transactionSubject: 'Ayuda con la transacción {{transactionId}}',
  openFailed: 'Este teléfono no tiene una app para eso. Usa el número o el correo de arriba desde otro.',
  safetyNote: 'Nunca te pediremos tu PIN ni un código que te hayamos enviado.',
};
