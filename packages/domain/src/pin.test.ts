import { expect, it } from 'vitest';
import { isWeakPin } from './index.ts';

it.each(['000000', '121212', '123123', '123456', '654321', '567890'])('classifies %s as weak', (pin) => {
  expect(isWeakPin(pin)).toBe(true);
});

it.each(['246810', '112358', '123457'])('accepts %s', (pin) => {
  expect(isWeakPin(pin)).toBe(false);
});
