export const en = {
  title: 'Get help',
  heading: 'We’re here to help',
  description: 'Call or write to us with any question.',
  transactionDescription: 'If you email us, we’ll include this transaction’s ID. If you call, have it ready.',
  call: 'Call us',
  email: 'Email us',
  subject: 'Help with my wallet',
  transactionSubject: 'Help with transaction {{transactionId}}',
  openFailed: 'This phone has no app for that. Use the number or address above from another one.',
  safetyNote: 'We will never ask for your PIN or a code that we texted you.',
  problemsLabel: 'Common problems',
  problems: {
    pendingPayment: {
      title: 'A payment is pending',
      description: 'Don’t send it again. It either arrives or returns to your balance.',
    },
    wrongRecipient: {
      title: 'I paid the wrong person',
      description: 'A completed payment can’t be undone. Ask them to send it back.',
    },
    unknownPayment: {
      title: 'I don’t recognize a payment',
      description: 'Change your PIN and call us. We can freeze your wallet.',
    },
    missingCode: {
      title: 'My code hasn’t arrived',
      description: 'Check the number and your signal, then ask for a new code.',
    },
    forgottenPin: { title: 'I forgot my PIN', description: 'Tap “Forgot your PIN?” below the keypad.' },
    lostPhone: {
      title: 'I lost my phone',
      description:
        'Call us to freeze your wallet. To move it to a new number, tap “Lost your number?” when you sign in.',
    },
  },
};

export const es: typeof en = {
  title: 'Obtener ayuda',
  heading: 'Estamos para ayudarte',
  description: 'Llámanos o escríbenos si tienes dudas.',
  transactionDescription: 'Si nos escribes, incluiremos el ID de esta transacción. Si llamas, tenlo a mano.',
  call: 'Llámanos',
  email: 'Escríbenos',
  subject: 'Ayuda con mi billetera',
  transactionSubject: 'Ayuda con la transacción {{transactionId}}',
  openFailed: 'Este teléfono no tiene una app para eso. Usa el número o el correo de arriba desde otro.',
  safetyNote: 'Nunca te pediremos tu PIN ni un código que te hayamos enviado.',
  problemsLabel: 'Problemas frecuentes',
  problems: {
    pendingPayment: {
      title: 'Tengo un pago pendiente',
      description: 'No lo envíes de nuevo. Llegará a su destino o volverá a tu saldo.',
    },
    wrongRecipient: {
      title: 'Pagué a quien no era',
      description: 'Un pago completado no se puede deshacer. Pídele que te lo devuelva.',
    },
    unknownPayment: {
      title: 'No reconozco un pago',
      description: 'Cambia tu PIN y llámanos. Podemos congelar tu billetera.',
    },
    missingCode: { title: 'No me llega el código', description: 'Revisa el número y tu señal, y pide otro código.' },
    forgottenPin: { title: 'Olvidé mi PIN', description: 'Toca “¿Olvidaste tu PIN?” debajo del teclado.' },
    lostPhone: {
      title: 'Perdí mi teléfono',
      description:
        'Llámanos para congelar tu billetera. Para pasarla a otro número, toca “¿Perdiste tu número?” al entrar.',
    },
  },
};
