import type { Server } from '@wallet/server/http/server.ts';
import type { DevContext } from '../../dev-context.ts';

export function registerBitcoinRoutes(_simulator: Server, _context: DevContext): void {}
