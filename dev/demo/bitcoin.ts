import type { DemoEvent } from './demo-event.ts';

export const BITCOIN_EVENTS: DemoEvent[] = [];
