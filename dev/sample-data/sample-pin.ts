/** The PIN of every demo and simulator user. */
export const SAMPLE_PIN = '246810';
