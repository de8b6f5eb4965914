import { randomUUID } from 'node:crypto';
import { getStartOfLocalDay } from '@wallet/domain';
import { requireSession } from '@wallet/server/auth/sessions.ts';
import { runReconciliation } from '@wallet/server/features/reconciliation/index.ts';
import { add } from 'date-fns/add';
import { compareAsc } from 'date-fns/compareAsc';
import { subHours } from 'date-fns/subHours';
import type { DevContext } from '../dev-context.ts';
import { createSampleUser } from '../sample-data/create-sample-user.ts';
import { fundTreasury } from '../sample-data/funds.ts';
import { SAMPLE_PIN } from '../sample-data/sample-pin.ts';
import { installSampleAtms } from './atms.ts';
import { BITCOIN_EVENTS } from './bitcoin.ts';
import { BUSINESS_EVENTS } from './business.ts';
import { CONVERSION_EVENTS } from './conversions.ts';
import type { DemoActor, DemoEvent } from './demo-event.ts';
import { DOLLAR_TRANSFER_EVENTS } from './dollar-transfers.ts';
import { freezeClock } from './freeze-clock.ts';
import { TRANSFER_EVENTS } from './transfers.ts';
import { DEMO_USERS, type DemoUsername } from './users.ts';

const DEMO_EVENTS = [
  ...TRANSFER_EVENTS,
  ...CONVERSION_EVENTS,
  ...BITCOIN_EVENTS,
  ...DOLLAR_TRANSFER_EVENTS,
  ...BUSINESS_EVENTS,
];
const SIGN_UP_SCHEDULE = { daysAgo: 35, time: '10:20' };

function getEventTime({ daysAgo, time }: Pick<DemoEvent, 'daysAgo' | 'time'>, now: Date): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return add(subHours(getStartOfLocalDay(now), 24 * daysAgo), { hours, minutes });
}

async function createDemoUsers(context: DevContext): Promise<Record<DemoUsername, DemoActor['session']>> {
  const sessions: Record<string, DemoActor['session']> = {};
  for (const user of DEMO_USERS) {
    const { token } = await createSampleUser(context, user);
    sessions[user.username] = await requireSession(context, token);
  }
  return sessions;
}

/** On the first start, funds the treasury, runs the demo users' histories through the use cases, and reconciles. */
export async function loadDemoData(context: DevContext): Promise<void> {
  if (await context.stateStore.loadState('hasDemoData', false)) {
    return;
  }
  // Saved first: an interrupted load must not credit the same users again.
  await context.stateStore.saveState('hasDemoData', true);

  const now = context.clock.getNow();
  const signUpContext = freezeClock(context, getEventTime(SIGN_UP_SCHEDULE, now));
  await fundTreasury(signUpContext);
  await installSampleAtms(signUpContext);
  const sessions = await createDemoUsers(signUpContext);

  const events = DEMO_EVENTS.filter((event) => getEventTime(event, now) <= now).toSorted((first, second) =>
    compareAsc(getEventTime(first, now), getEventTime(second, now)),
  );
  for (const event of events) {
    const time = getEventTime(event, now);
    await context.fakes.treasuryFeed.publishPrice(time);
    await event.execute({
      context: freezeClock(context, time),
      session: sessions[event.username],
      payment: { id: randomUUID(), authorization: { pin: SAMPLE_PIN } },
    });
  }
  await runReconciliation(context);
}
