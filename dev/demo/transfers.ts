import type { Currency } from '@wallet/domain';
import { createTransfer } from '@wallet/server/features/transfers/index.ts';
import type { DemoEvent } from './demo-event.ts';
import type { DemoUsername } from './users.ts';

function buildTransfer(
  destination: DemoUsername,
  amount: number,
  currency: Currency,
  note: string,
): DemoEvent['execute'] {
  return ({ context, session, payment }) =>
    createTransfer(context, session, { ...payment, destination, amount, currency, note });
}

export const TRANSFER_EVENTS: DemoEvent[] = [
  { daysAgo: 33, time: '09:05', username: 'marta', execute: buildTransfer('ana', 18_000, 'USD', 'Alquiler') },
  { daysAgo: 29, time: '18:42', username: 'ana', execute: buildTransfer('bea', 2350, 'USD', 'Súper') },
  { daysAgo: 24, time: '12:31', username: 'carlos', execute: buildTransfer('chepe', 650, 'USD', 'Almuerzo') },
  { daysAgo: 21, time: '16:10', username: 'ana', execute: buildTransfer('chepe', 4500, 'USD', 'Taller') },
  { daysAgo: 16, time: '20:18', username: 'bea', execute: buildTransfer('ana', 1200, 'USD', 'Cine') },
  { daysAgo: 12, time: '07:54', username: 'ana', execute: buildTransfer('marta', 3125, 'USD', 'Luz y agua') },
  { daysAgo: 9, time: '13:20', username: 'chepe', execute: buildTransfer('carlos', 1500, 'USD', 'Cancha') },
  { daysAgo: 6, time: '10:47', username: 'marta', execute: buildTransfer('bea', 875, 'USD', 'Café') },
  { daysAgo: 4, time: '17:36', username: 'ana', execute: buildTransfer('bea', 21_000, 'BTC', '¡Feliz cumple!') },
  { daysAgo: 2, time: '08:58', username: 'marta', execute: buildTransfer('ana', 18_000, 'USD', 'Alquiler') },
  { daysAgo: 1, time: '18:30', username: 'carlos', execute: buildTransfer('ana', 37_250, 'BTC', 'Entradas') },
  { daysAgo: 1, time: '19:12', username: 'ana', execute: buildTransfer('carlos', 400, 'USD', 'Pupusas') },
];
