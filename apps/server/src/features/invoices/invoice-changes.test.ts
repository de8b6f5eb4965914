import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { testContext } from '../../../test/test-server.ts';
import { createInvoiceListener } from './invoice-changes.ts';

it('calls a subscriber whose connection is still opening at the shutdown', async () => {
  const listener = createInvoiceListener(testContext);
  const onChange = vi.fn();

  await Promise.all([listener.subscribe(randomUUID(), onChange), listener.close()]);

  expect(onChange).toHaveBeenCalled();
});
