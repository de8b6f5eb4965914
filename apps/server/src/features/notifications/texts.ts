import type { Language } from '@wallet/domain';

const ENGLISH_TEXTS = {
  received: (amount: string, sender: string) => ({
    title: 'Money received',
    body: sender ? `You received ${amount} from ${sender}` : `You received ${amount}`,
  }),
  notReceived: (amount: string) => ({
    title: 'Deposit not completed',
    body: `A deposit of ${amount} didn’t go through.`,
  }),
  sent: (amount: string) => ({ title: 'Transfer completed', body: `Your transfer of ${amount} is complete.` }),
  notSent: (amount: string) => ({
    title: 'Transfer not completed',
    body: `Your transfer of ${amount} didn’t go through. The money is back in your wallet.`,
  }),
  terminalInvite: { title: 'Cashier invite', body: 'A business invited you to take payments. Tap to see the invite.' },
  kycApproved: { title: 'You’re verified', body: 'Your wallet is ready to send and receive money.' },
  kycRejected: { title: 'We couldn’t verify your identity', body: 'Tap to see why and try again.' },
  newSignIn: {
    title: 'New sign-in',
    body: 'Your number was used to sign in on another device. If it wasn’t you, remove that device.',
  },
  phoneChange: {
    title: 'Phone number changed',
    body: 'Your account has a new phone number. If it wasn’t you, change your PIN and contact support.',
  },
  recoveryRequest: {
    title: 'Account recovery requested',
    body: 'Someone asked to recover your account. If it wasn’t you, sign that device out now.',
  },
};

const SPANISH_TEXTS: typeof ENGLISH_TEXTS = {
  received: (amount, sender) => ({
    title: 'Dinero recibido',
    body: sender ? `Recibiste ${amount} de ${sender}` : `Recibiste ${amount}`,
  }),
  notReceived: (amount) => ({ title: 'Depósito no completado', body: `Un depósito de ${amount} no se completó.` }),
  sent: (amount) => ({ title: 'Transferencia completada', body: `Tu transferencia de ${amount} se completó.` }),
  notSent: (amount) => ({
    title: 'Transferencia no completada',
    body: `Tu transferencia de ${amount} no se completó. El dinero volvió a tu billetera.`,
  }),
  terminalInvite: {
    title: 'Invitación a una terminal',
    body: 'Un negocio te invitó a cobrar. Toca para ver la invitación.',
  },
  kycApproved: { title: 'Identidad verificada', body: 'Tu billetera está lista para enviar y recibir dinero.' },
  kycRejected: { title: 'No pudimos verificar tu identidad', body: 'Toca para ver el motivo e intentarlo de nuevo.' },
  newSignIn: {
    title: 'Nuevo inicio de sesión',
    body: 'Se inició sesión con tu número en otro dispositivo. Si no fuiste tú, quita ese dispositivo.',
  },
  phoneChange: {
    title: 'Número de teléfono cambiado',
    body: 'Tu cuenta tiene un número nuevo. Si no fuiste tú, cambia tu PIN y contacta a soporte.',
  },
  recoveryRequest: {
    title: 'Solicitud de recuperación',
    body: 'Alguien pidió recuperar tu cuenta. Si no fuiste tú, cierra esa sesión ahora.',
  },
};

export const NOTIFICATION_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = { en: ENGLISH_TEXTS, es: SPANISH_TEXTS };
