export const en = {
  description: 'Your money is safe. First we need to confirm that it’s you.',
  forgotPin: {
    link: 'Forgot your PIN?',
    action: 'Reset your PIN',
    title: 'Reset your PIN',
    codeStep: { title: 'Confirm your number', description: 'We’ll text you a code.' },
    photoStep: { title: 'Take a selfie', description: 'Our team compares it with your ID.' },
    submission: 'Your selfie',
  },
  lostPhone: {
    link: 'Lost your number?',
    title: 'Move your wallet to a new number',
    codeStep: { title: 'Confirm your new number', description: 'We’ll text you a code.' },
    photoStep: { title: 'Send your ID and a selfie', description: 'Our team checks that they match.' },
    submission: 'Your ID photo and selfie',
  },
  pinStep: { title: 'Create a new PIN', description: 'This signs out your other devices.' },
  createPin: 'Create a new PIN',
  lastStep: { title: 'Open your wallet', description: 'With a new PIN' },
  blockNote:
    'To protect you, sending, converting and withdrawing pause for 24 hours afterwards. You can still get paid.',
  blockedUntil: 'To protect your recovered account, payments are paused until {{time}}',
  newPhoneDescription: 'We’ll text it a code. Your wallet moves there after our review.',
  nationalIdTitle: 'What’s your ID number?',
  nationalIdDescription: 'We use it to find your wallet.',
  leaveMessage: 'If you already sent your photos, you’ll have to send them again.',
  phoneInUse: {
    title: 'This number already has a wallet',
    description: 'If it’s yours, open it with its PIN. Otherwise, start again with another number.',
    enterPin: 'Enter PIN',
    useAnotherPhone: 'Use another number',
    signOutMessage: 'You’ll start again with another number.',
  },
  status: {
    pending: {
      title: 'We’re checking that it’s you',
      description: 'You can close the app and come back later. Stay signed in on this phone to create your new PIN.',
    },
    approved: { title: 'We confirmed it’s you', description: 'Create a new PIN to open your wallet.' },
    rejected: { title: 'We couldn’t confirm it’s you', description: 'Check your photos and send them again.' },
  },
};

export const es: typeof en = {
  description: 'Tu dinero está seguro. Primero debemos confirmar que eres tú.',
  forgotPin: {
    link: '¿Olvidaste tu PIN?',
    action: 'Restablecer PIN',
    title: 'Restablece tu PIN',
    codeStep: { title: 'Confirma tu número', description: 'Te enviaremos un código.' },
    photoStep: { title: 'Tómate una selfi', description: 'La compararemos con tu DUI.' },
    submission: 'Tu selfi',
  },
  lostPhone: {
    link: '¿Perdiste tu número?',
    title: 'Pasa tu billetera a un número nuevo',
    codeStep: { title: 'Confirma el número nuevo', description: 'Te enviaremos un código.' },
    photoStep: { title: 'Envía tu DUI y una selfi', description: 'Revisaremos que coincidan.' },
    submission: 'La foto de tu DUI y tu selfi',
  },
  pinStep: { title: 'Crea un PIN nuevo', description: 'Se cierra la sesión en tus otros dispositivos.' },
  createPin: 'Crear un PIN nuevo',
  lastStep: { title: 'Abre tu billetera', description: 'Con un PIN nuevo' },
  blockNote: 'Para protegerte, después no podrás enviar, convertir ni retirar por 24 horas. Sí podrás recibir pagos.',
  blockedUntil: 'Para proteger tu cuenta recuperada, los pagos están en pausa hasta el {{time}}',
  newPhoneDescription: 'Te enviaremos un código. Tu billetera pasará a ese número después de nuestra revisión.',
  nationalIdTitle: '¿Cuál es tu número de DUI?',
  nationalIdDescription: 'Lo usamos para encontrar tu billetera.',
  leaveMessage: 'Si ya enviaste tus fotos, tendrás que enviarlas de nuevo.',
  phoneInUse: {
    title: 'Este número ya tiene una billetera',
    description: 'Si es tuya, ábrela con su PIN. Si no, empieza de nuevo con otro número.',
    enterPin: 'Ingresar PIN',
    useAnotherPhone: 'Usar otro número',
    signOutMessage: 'Empezarás de nuevo con otro número.',
  },
  status: {
    pending: {
      title: 'Estamos confirmando que eres tú',
      description:
        'Puedes salir de la app y volver más tarde. No cierres la sesión en este teléfono: aquí crearás tu PIN nuevo.',
    },
    approved: { title: 'Confirmamos que eres tú', description: 'Crea un PIN nuevo para abrir tu billetera.' },
    rejected: { title: 'No pudimos confirmar que eres tú', description: 'Revisa tus fotos y envíalas de nuevo.' },
  },
};
