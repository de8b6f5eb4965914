import { expect, it } from 'vitest';
import { parseUsername } from './index.ts';

it.each(['70123456', 'bc1qtienda', 'lnbc100', 'ana@example.com', 'a'.repeat(21)])(
  'rejects %j as a username',
  (input) => {
    expect(parseUsername(input)).toBeNull();
  },
);
