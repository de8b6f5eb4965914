/** The polling interval of a screen that waits for an event. */
export const POLL_INTERVAL_MS = 5000;

/** Spread into the options of a query whose data must be available offline and at the next start. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

/** Spread into the options of a query whose data must not change while the user reviews it, nor outlive its screen. */
export const FETCHED_ONCE = { staleTime: Infinity, gcTime: 0 };
