/** For data that changes while a page is open. */
export const POLLED = { refetchInterval: 15_000, refetchOnWindowFocus: true };

/** For a read that is audited or slow: one request each time that it is displayed, and no copy afterwards. */
export const FETCHED_ONCE = { staleTime: 'static', gcTime: 0 } as const;
