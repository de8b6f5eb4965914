/** `slow` never responds, `unreachable` closes the connection, and `wrongAmount` affects only a pay callback. */
export const LNURL_BEHAVIORS = ['normal', 'slow', 'unreachable', 'malformed', 'error', 'wrongAmount'] as const;
export const LNURL_STEPS = ['request', 'callback'] as const;
