import type { PaymentRequest } from '@wallet/api';
import type { Session } from '@wallet/server/auth/sessions.ts';
import type { DevContext } from '../dev-context.ts';
import type { DemoUsername } from './users.ts';

export interface DemoActor {
  /** Its clock is frozen at the time of the event. */
  context: DevContext;
  session: Session;
  /** A new id and the user's PIN. */
  payment: PaymentRequest;
}

/** Something that a demo user did before the first start. */
export interface DemoEvent {
  daysAgo: number;
  /** The local time of day, as `HH:mm`. */
  time: string;
  username: DemoUsername;
  execute: (actor: DemoActor) => Promise<unknown>;
}
