export const en = {
  enterTitle: 'Enter your PIN',
  createTitle: 'Create your PIN',
  replaceTitle: 'Create a new PIN',
  createDescription: 'You’ll use it to confirm every payment.',
  confirmTitle: 'Confirm your PIN',
  confirmDescription: 'Enter the same 6 digits again.',
  mismatch: 'The PINs didn’t match. Start again.',
  progress: '{{digitCount}} of {{total}} digits entered',
  retryIn: 'Try again in',
  lockedTitle: 'Account locked',
  lockedDescription:
    'Too many wrong PINs, so your account is locked for {{minutes}} min. Your money is safe, and you can still get paid.',
  biometrics: {
    name: {
      faceId: 'Face ID',
      fingerprint: 'Fingerprint',
    },
    use: {
      faceId: 'Use Face ID',
      fingerprint: 'Use fingerprint',
    },
    offerTitle: {
      faceId: 'Pay with Face ID',
      fingerprint: 'Pay with your fingerprint',
    },
    offerDescription: 'Open your wallet and confirm payments without typing.',
    facts: {
      privacy: { title: 'It stays on this phone', description: 'We never see your face or fingerprint.' },
      pin: { title: 'Your PIN still works', description: 'Use it whenever you like.' },
    },
    skip: 'Not now',
    enableDescription: 'To turn on biometrics',
    savePrompt: 'Confirm that it’s you',
    saveFailed: 'Biometrics weren’t turned on. You can keep using your PIN.',
  },
};

export const es: typeof en = {
  enterTitle: 'Ingresa tu PIN',
  createTitle: 'Crea tu PIN',
  replaceTitle: 'Crea un PIN nuevo',
  createDescription: 'Lo usarás para confirmar cada pago.',
  confirmTitle: 'Confirma tu PIN',
  confirmDescription: 'Repite los mismos 6 dígitos.',
  mismatch: 'Los PIN no coinciden. Empieza de nuevo.',
  progress: '{{digitCount}} de {{total}} dígitos ingresados',
  retryIn: 'Podrás intentarlo en',
  lockedTitle: 'Cuenta bloqueada',
  lockedDescription:
    'Bloqueamos tu cuenta por {{minutes}}\u00A0min tras varios PIN incorrectos. Tu dinero está seguro y aún puedes recibir pagos.',
  biometrics: {
    name: {
      faceId: 'Face ID',
      fingerprint: 'Huella digital',
    },
    use: {
      faceId: 'Usar Face ID',
      fingerprint: 'Usar huella',
    },
    offerTitle: {
      faceId: 'Paga con Face ID',
      fingerprint: 'Paga con tu huella',
    },
    offerDescription: 'Abre tu billetera y confirma tus pagos sin escribir nada.',
    facts: {
      privacy: { title: 'Se queda en tu teléfono', description: 'No vemos tu rostro ni tu huella.' },
      pin: { title: 'Tu PIN sigue sirviendo', description: 'Úsalo cuando quieras.' },
    },
    skip: 'Ahora no',
    enableDescription: 'Para activar la biometría',
    savePrompt: 'Confirma que eres tú',
    saveFailed: 'No se activó la biometría. Puedes seguir usando tu PIN.',
  },
};
