/**
 * What the fake bank or tax authority does with an order to move money. `delay` keeps it pending until it is decided.
 * `dropResponse` executes it and closes the connection; `dropRequest` closes it first.
 */
export const ORDER_OUTCOMES = ['complete', 'reject', 'delay', 'dropResponse', 'dropRequest'] as const;
export type OrderOutcome = (typeof ORDER_OUTCOMES)[number];
