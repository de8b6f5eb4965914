import { vi } from 'vitest';

// Test files share a worker. This makes each evaluate the test helpers again, which gives it its own database and server.
vi.resetModules();
